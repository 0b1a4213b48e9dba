import moment from 'moment';

import type {JobSummary} from '@/model/job/jobTypes';

/** Two of these, at four bytes a character, stay within a file name's 255 bytes. */
const LONGEST_PART = 26;

const namePart = (text: string, fallback: string) =>
  [...text.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')]
    .slice(0, LONGEST_PART)
    .join('')
    .replace(/^-|-$/g, '') || fallback;

/** Field, job and the local date of the survey, in characters that every file system takes. */
export const fileNameStem = (job: JobSummary) =>
  [
    namePart(job.fieldName, 'field'),
    namePart(job.name, 'job'),
    moment(job.startedAt ?? job.createdAt).format('YYYY-MM-DD'),
  ].join('_');
