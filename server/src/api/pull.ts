import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import {API_LIMITS, RECORD_TYPES, type RecordType} from '@/model/sync/protocol';
import type {Shelf} from './apiTypes';

const {recordsPerPage} = API_LIMITS;

/** Gives a `ChangePage` as JSON, joined from the stored bodies without parsing them. */
export const pull = async (
  shelf: Shelf,
  since: number,
  tablet: string | undefined,
) => {
  const records = await shelf.after(since, recordsPerPage + 1, tablet);
  const more = records.splice(recordsPerPage).length > 0;
  const cursor = more ? records[recordsPerPage - 1]!.revision : shelf.revision;

  // A parent edited after its children is on a later page, so it comes early as well.
  const addParents = async (type: RecordType, childTypes: RecordType[]) => {
    const children = records.filter(each => childTypes.includes(each.type));
    const ids = uniq(compact(children.map(({parentId}) => parentId)));
    const parents = await shelf.find(type, ids);
    records.push(...parents.filter(({revision}) => revision > cursor));
  };
  if (more) {
    await addParents('jobs', ['readings', 'samples']);
    await addParents('fields', ['jobs']);
  }

  const byType = groupBy(records, 'type');
  const lists = RECORD_TYPES.map(
    type => `"${type}":[${(byType[type] ?? []).map(({body}) => body).join()}]`,
  );
  return `{${lists.join()},"cursor":"${cursor}","more":${more}}`;
};
