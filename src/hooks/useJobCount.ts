import {useAppSelector} from '@/store/hooks';

/** How many jobs refer to a field. */
export const useJobCount = (fieldId: string) =>
  useAppSelector(
    ({catalogue}) =>
      catalogue.jobs.filter(job => job.fieldId === fieldId).length,
  );
