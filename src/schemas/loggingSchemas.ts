import {object, string} from 'yup';

import {LIMITS} from '@/model/limits';
import {requiredNumber} from '@/schemas/inputs';
import {i18n} from '@/translations';

export const accuracyLimitSchema = object({
  minAccuracyM: requiredNumber(i18n.t('logging.limit'), LIMITS.minAccuracyM),
});

/** Which of an older EM38's two numbers is in-phase. */
export const INPHASE_PLACES = ['none', 'second', 'first'] as const;

export const scaleSchema = object({
  displayed: requiredNumber(i18n.t('sensor.scale.display'), {
    min: -9999,
    max: 9999,
  }),
  inphase: string().oneOf(INPHASE_PLACES).required(),
});
