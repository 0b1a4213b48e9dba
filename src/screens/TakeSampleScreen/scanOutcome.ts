import {ValidationError} from 'yup';

import type {Typed} from '@/hooks/useSchemaForm';
import {messageOf, Refusal} from '@/model/refusal';
import {i18n} from '@/translations';
import {describeError} from '@/translations/format';

export type SavedScan = {sampleId: string; poorFix: boolean};

export type RefusedScan = {
  sampleId: string;
  message: string;
  /** False when the ID itself is at fault. */
  retryable: boolean;
  /** The depths and notes for another try. Invalid ones are not kept, so that it takes the corrected ones. */
  details?: Typed;
};

export const refusedScan = (
  sampleId: string,
  details: Typed,
  error: unknown,
): RefusedScan => {
  if (error instanceof Refusal) {
    const retryable = error.reason !== 'sample_duplicate';
    return {sampleId, message: describeError(error), retryable, details};
  }
  const message = i18n.t('samples.notSaved', {
    sampleId,
    cause: messageOf(error),
  });
  return error instanceof ValidationError
    ? {sampleId, message, retryable: error.path !== 'sampleId'}
    : {sampleId, message, retryable: true, details};
};
