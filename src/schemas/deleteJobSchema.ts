import {object, string} from 'yup';

import {i18n} from '@/translations';

/** On-screen keyboards add capitals, spaces and curly quotes of their own. */
const asMeant = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();

export const deleteJobSchema = (name: string) =>
  object({
    name: string().test(
      'same',
      // As a function, or Yup would fill in any `${…}` in the name.
      () => i18n.t('jobs.wrongName', {name}),
      (typed = '') => asMeant(typed) === asMeant(name),
    ),
  });
