import mapValues from 'lodash/mapValues';

import {TIME_KEYS, type Wire} from '@/model/sync/protocol';

const convertTimes = (record: object, convert: (time: Date) => unknown) =>
  mapValues(record, (value: string | number | null, key) =>
    value !== null && TIME_KEYS.some(timeKey => timeKey === key)
      ? convert(new Date(value))
      : value,
  );

export const toWire = <Stored extends object>(record: Stored) =>
  convertTimes(record, time => time.toISOString()) as Wire<Stored>;

export const fromWire = <Stored>(record: Wire<Stored>) =>
  ({...convertTimes(record, Number), syncState: 'synced'}) as Stored;
