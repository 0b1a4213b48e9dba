import type {State} from '@/store/createAppStore';

/** Undefined once the job is deleted. While it is being logged, `selectSession` has its counts. */
export const selectJob = (jobId: string | undefined) => (state: State) =>
  state.catalogue.jobs.find(job => job.id === jobId);

/** The open session, if it is this job's. */
export const selectSession = (jobId: string) => (state: State) =>
  state.live.session?.jobId === jobId ? state.live.session : undefined;
