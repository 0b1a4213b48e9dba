import type {Field} from '@/model/field/fieldTypes';
import type {Job} from '@/model/job/jobTypes';
import type {Reading} from '@/model/recording/readingTypes';
import type {Sample} from '@/model/sample/sampleTypes';

/* What the app and the backup server say to each other. */

export const RECORD_TYPES = ['fields', 'jobs', 'readings', 'samples'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const API_LIMITS = {
  recordsPerPush: 1000,
  /** Few enough for a tablet to store in one short turn. */
  recordsPerPage: 500,
  bodyBytes: 4 * 1024 * 1024,
  emailLength: 254,
  passwordLength: {min: 8, max: 256},
  rawLineLength: 1024,
  valuesPerReading: 32,
};

export const TIME_KEYS = [
  'createdAt',
  'updatedAt',
  'deletedAt',
  'startedAt',
  'endedAt',
  'time',
] as const;

/** A record as it travels: its times are ISO text, and each side has its own `syncState`. */
export type Wire<Stored> = {
  [
    Key in keyof Stored as Exclude<Key, 'syncState'>
  ]: Key extends (typeof TIME_KEYS)[number]
    ? string | Extract<Stored[Key], null>
    : Stored[Key];
};

export type WireReading = Wire<Omit<Reading, 'values'>> & {
  id: string;
  jobId: string;
  channels: Record<string, number>;
  aux: Record<string, number> | null;
  valid: boolean;
  updatedAt: string;
};

export type WireRecords = {
  fields: Wire<Field>;
  jobs: Wire<Job>;
  readings: WireReading;
  samples: Wire<Sample>;
};

/** All that is left of a deleted record. A job's covers its readings and samples. */
export type Tombstone = {id: string; deletedAt: string};

export const isTombstone = (change: object): change is Tombstone =>
  'deletedAt' in change;

export type Change<Type extends RecordType = RecordType> =
  WireRecords[Type] | Tombstone;

export type ChangePage = {[Type in RecordType]: Change<Type>[]} & {
  cursor: string;
  more: boolean;
};

/** What a job's readings depend on, or tell of. The tablet that logged them has the say. */
export const SURVEY_FACTS = [
  'sensorProfileId',
  'mode',
  'heightM',
  'status',
  'startedAt',
  'endedAt',
] as const;

/** Refusals that come of another tablet's work, and that the app resolves by itself. */
export const CONFLICTS = [
  'field_deleted',
  'job_deleted',
  'logged_elsewhere',
] as const;
export type Conflict = (typeof CONFLICTS)[number];

export type Receipt = {
  accepted: string[];
  refused: {id: string | null; reason: string; conflict?: Conflict}[];
};

/**
 * How a tablet names itself. `calls` counts the answers that it has acted on,
 * so a server that remembers fewer has been put back to an older copy.
 */
export type Caller = {tablet: string; calls: number};

export type Credentials = {email: string; password: string; create: boolean};
export type Grant = {token: string; userId: string};
