import deburr from 'lodash/deburr';

import type {JobSummary} from '@/model/job/jobTypes';

const fold = (text: string) => deburr(text).toLowerCase();

/** The jobs that have every word, whatever its case or accents. */
export const searchJobs = (jobs: JobSummary[], query: string) => {
  const words = fold(query).split(/\s+/);
  return jobs.filter(({name, fieldName, farm, operator}) => {
    const text = fold([name, fieldName, farm, operator].join(' '));
    return words.every(word => text.includes(word));
  });
};
