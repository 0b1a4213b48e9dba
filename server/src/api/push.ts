import {
  API_LIMITS,
  isTombstone,
  type Change,
  type Conflict,
  type Receipt,
  type RecordType,
} from '@/model/sync/protocol';
import {pushRequest} from '@/schemas/backupCalls';
import {describeInvalid, parseChange} from '@/schemas/backupRecords';
import {ApiError, parseRequest} from './ApiError';
import type {Shelf} from './apiTypes';
import {parentOf, RULINGS} from './rulings';

const REASONS: Record<Conflict, string> = {
  field_deleted: 'its field has been deleted',
  job_deleted: 'the job has been deleted',
  logged_elsewhere: 'another tablet has logged this job',
};

const sortOut = <Type extends RecordType>(type: Type, body: unknown) => {
  const {records} = parseRequest(pushRequest, body);
  if (records.length > API_LIMITS.recordsPerPush) {
    throw new ApiError(
      'too_large',
      `A push can have at most ${API_LIMITS.recordsPerPush} records, not ${records.length}.`,
    );
  }
  const sound: Change<Type>[] = [];
  const refused: Receipt['refused'] = [];
  for (const record of records) {
    const {data, error} = parseChange(type, record);
    if (error) {
      const {id} = Object(record);
      refused.push({
        id: typeof id === 'string' ? id : null,
        reason: describeInvalid(error),
      });
    } else {
      sound.push(data);
    }
  }
  return {sound, refused};
};

const bodyOf = (change: Change) =>
  JSON.stringify(
    isTombstone(change) ? change : Object.assign(change, {syncState: 'synced'}),
  );

export const push = async <Type extends RecordType>(
  shelf: Shelf,
  type: Type,
  body: unknown,
  tablet: string | undefined,
): Promise<Receipt> => {
  const {sound, refused} = sortOut(type, body);
  const rule = await RULINGS[type](shelf, sound, tablet !== undefined);

  // By id, so that the last of several in one push wins.
  const accepted = new Map<string, Change>();
  for (const change of sound) {
    const outcome = rule(change);
    if (typeof outcome === 'string') {
      refused.push({
        id: change.id,
        reason: REASONS[outcome],
        conflict: outcome,
      });
    } else {
      accepted.set(change.id, outcome);
    }
  }

  const changes = [...accepted.values()];
  if (type === 'jobs') {
    await shelf.emptyJobs(changes.filter(isTombstone).map(({id}) => id));
  }
  const origin = type === 'readings' ? (tablet ?? null) : null;
  await shelf.put(
    changes.map(change => ({
      type,
      id: change.id,
      parentId: parentOf(change),
      origin,
      body: bodyOf(change),
    })),
  );
  return {accepted: [...accepted.keys()], refused};
};
