import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import {packBlock, unpackBlock} from '@/model/recording/journalCodec';

const t = fc.integer({min: 0, max: 4e12});
const figure = fc.double({noNaN: true});
const fix = fc.record(
  {
    lat: figure,
    lon: figure,
    mock: fc.boolean(),
    altM: figure,
    accuracyM: figure,
    time: figure,
  },
  {requiredKeys: ['lat', 'lon', 'mock']},
);
const entry = fc.oneof(
  fc.record({t, bytes: fc.uint8Array({maxLength: 5000, size: 'max'})}),
  fc.record({t, fix}),
  fc.record({
    t,
    event: fc.constant('pause'),
    detail: fc.string({unit: 'grapheme'}),
  }),
);

test('any entries come back as they went in', () => {
  fc.assert(
    fc.property(fc.array(entry), unordered => {
      const entries = sortBy(unordered, 't');
      expect(unpackBlock(packBlock(entries))).toEqual(entries);
    }),
    {seed: 5, numRuns: 100},
  );
});

test('an MK2 record costs two bytes more than its own sixteen', () => {
  expect(packBlock([{t: 50, bytes: new Uint8Array(16)}])).toHaveLength(18);
});
