import {object} from 'yup';

import {LIMITS} from '@/model/limits';
import {cleanSampleId} from '@/model/sample/cleanSampleId';
import {optionalNumber, optionalText, requiredText} from '@/schemas/inputs';
import {i18n} from '@/translations';

const depth = (label: string) =>
  optionalNumber(label, LIMITS.depthCm).integer(
    i18n.t('common.invalid.whole', {label}),
  );

export const sampleDetailsSchema = object({
  depthFromCm: depth(i18n.t('samples.depthFrom')),
  depthToCm: depth(i18n.t('samples.depthTo')).test(
    'deeper',
    i18n.t('samples.depthOrder'),
    (to, {parent}) =>
      to === null || parent.depthFromCm === null || !(to <= parent.depthFromCm),
  ),
  notes: optionalText(i18n.t('common.notes'), LIMITS.notesLength),
});

export const sampleSchema = sampleDetailsSchema.shape({
  sampleId: requiredText(i18n.t('samples.id'), LIMITS.sampleIdLength).transform(
    text => text && cleanSampleId(text),
  ),
});
