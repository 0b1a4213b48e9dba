import fc from 'fast-check';

import {isoTime} from '@/model/time/isoTime';

test('agrees with Date, whatever time came before', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -1e14, max: 1e15}),
      fc.integer({min: -70_000, max: 70_000}),
      (time, step) => {
        for (const each of [time, time + step])
          expect(isoTime(each)).toBe(new Date(each).toISOString());
      },
    ),
    {seed: 1, numRuns: 2000},
  );
});
