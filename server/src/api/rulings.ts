import pick from 'lodash/pick';
import uniq from 'lodash/uniq';

import {
  isTombstone,
  SURVEY_FACTS,
  type Change,
  type Conflict,
  type RecordType,
} from '@/model/sync/protocol';
import type {Shelf} from './apiTypes';

/*
 * The last push wins. But a tablet works from a copy that may be days old, so
 * what it sends is not allowed to undo another tablet's survey.
 */

/** Gives what to store for a change, or why it cannot be stored. */
type Ruling<Type extends RecordType> = (
  change: Change<Type>,
) => Change<Type> | Conflict;

type PrepareRuling<Type extends RecordType> = (
  shelf: Shelf,
  changes: Change<Type>[],
  fromTablet: boolean,
) => Promise<Ruling<Type>>;

export const parentOf = (change: Change) =>
  'jobId' in change
    ? change.jobId
    : 'fieldId' in change
      ? change.fieldId
      : null;

const idsOf = (changes: Change[]) => changes.map(({id}) => id);

const load = async <Type extends RecordType>(
  shelf: Shelf,
  type: Type,
  ids: string[],
) => {
  const stored = await shelf.find(type, ids);
  return new Map(
    stored.map(({id, body}) => [id, JSON.parse(body) as Change<Type>]),
  );
};

const orphanTest = async (
  shelf: Shelf,
  parentType: RecordType,
  changes: Change[],
) => {
  const ids = uniq(changes.map(parentOf)).filter(id => id !== null);
  const parents = await load(shelf, parentType, ids);
  return (change: Change) =>
    isTombstone(parents.get(parentOf(change) ?? '') ?? {});
};

/** A field that a job uses stays. Its new time sends it back to the tablet that deleted it. */
const fields: PrepareRuling<'fields'> = async (shelf, changes, fromTablet) => {
  if (!fromTablet) return change => change;
  const inUse = await shelf.fieldsInUse(idsOf(changes.filter(isTombstone)));
  const kept = await load(shelf, 'fields', inUse);
  return change => {
    const field = kept.get(change.id);
    return field && !isTombstone(field) && isTombstone(change)
      ? {...field, updatedAt: change.deletedAt}
      : change;
  };
};

/** A job's start time tells one tablet's survey from another's. */
const jobs: PrepareRuling<'jobs'> = async (shelf, changes, fromTablet) => {
  if (!fromTablet) return change => change;
  const known = await load(shelf, 'jobs', idsOf(changes));
  const isOrphan = await orphanTest(shelf, 'fields', changes);
  return job => {
    const stored = known.get(job.id);
    if (isTombstone(job)) return job;
    if (stored && isTombstone(stored)) return 'job_deleted';
    if (isOrphan(job)) return 'field_deleted';
    if (!stored?.startedAt) return job;
    if (!job.startedAt) return {...job, ...pick(stored, SURVEY_FACTS)};
    return Date.parse(job.startedAt) === Date.parse(stored.startedAt)
      ? job
      : 'logged_elsewhere';
  };
};

const partsOfJobs = async <Part extends Change>(
  shelf: Shelf,
  changes: Part[],
) => {
  const isOrphan = await orphanTest(shelf, 'jobs', changes);
  return (change: Part) => (isOrphan(change) ? 'job_deleted' : change);
};

export const RULINGS: {[Type in RecordType]: PrepareRuling<Type>} = {
  fields,
  jobs,
  readings: partsOfJobs,
  samples: partsOfJobs,
};
