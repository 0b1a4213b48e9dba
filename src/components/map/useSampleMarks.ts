import {useCallback} from 'react';

import {useStored} from '@/hooks/useStored';
import {markOf, type SampleMark} from '@/model/map/sampleMarks';
import {useCore} from '@/store/hooks';

const NONE: SampleMark[] = [];

export const useSampleMarks = (jobId: string) => {
  const {samples} = useCore();
  const {value, error} = useStored(
    useCallback(
      async () => (await samples.list(jobId)).map(markOf),
      [samples, jobId],
    ),
  );
  if (error) throw new Error(error);
  return value ?? NONE;
};
