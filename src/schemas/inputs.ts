import {number, string} from 'yup';

import {i18n} from '@/translations';

/** A point or a comma before the decimals, and nothing that JavaScript would also take, such as `1e3`. */
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

const parseTyped = (typed: unknown) => {
  if (typeof typed !== 'string') return typed;
  const text = typed.normalize('NFKC').trim().replace('−', '-');
  if (text === '') return null;
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
};

const isRequired = (label: string) =>
  i18n.t('common.invalid.required', {label});

/** Trimmed, and null when left empty. */
export const optionalText = (label: string, max: number) =>
  string()
    .nullable()
    .default(null)
    .transform(text => text?.trim() || null)
    .max(max, i18n.t('common.invalid.tooLong', {label, max}));

export const requiredText = (label: string, max: number) =>
  optionalText(label, max).required(isRequired(label));

/** A number as people type it, and null when left empty. */
export const optionalNumber = (
  label: string,
  {min, max}: {min: number; max: number},
) => {
  const outOfRange = i18n.t('common.invalid.range', {label, min, max});
  return number()
    .nullable()
    .default(null)
    .transform((_parsed, typed) => parseTyped(typed))
    .typeError(i18n.t('common.invalid.number', {label}))
    .min(min, outOfRange)
    .max(max, outOfRange);
};

export const requiredNumber = (
  label: string,
  range: {min: number; max: number},
) => optionalNumber(label, range).required(isRequired(label));
