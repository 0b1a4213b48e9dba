/** SQL for the key of the job whose id is the next parameter. */
export const JOB_KEY = '(SELECT key FROM jobs WHERE id = ?)';
