import {object} from 'yup';

import {intervalSeconds} from '@/schemas/jobSchema';

export const intervalSchema = object({intervalS: intervalSeconds});
