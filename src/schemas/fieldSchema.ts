import {object} from 'yup';

import {LIMITS} from '@/model/limits';
import {optionalText, requiredText} from '@/schemas/inputs';
import {i18n} from '@/translations';

export const fieldName = requiredText(
  i18n.t('jobs.fieldName'),
  LIMITS.nameLength,
);
export const farmName = optionalText(i18n.t('jobs.farm'), LIMITS.nameLength);

export const fieldSchema = object({
  name: fieldName,
  farm: farmName,
  placeLabel: optionalText(i18n.t('fields.placeLabel'), LIMITS.nameLength),
  notes: optionalText(i18n.t('common.notes'), LIMITS.notesLength),
});
