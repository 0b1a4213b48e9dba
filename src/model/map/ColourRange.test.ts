import fc from 'fast-check';
import range from 'lodash/range';

import {ColourRange} from '@/model/map/ColourRange';
import {legendTicks, shadeOf} from '@/model/map/shades';

const coloursOf = values => {
  const colours = new ColourRange();
  values.forEach(value => colours.add(value));
  return colours;
};

test('the range is the 2nd to the 98th percentile of a full sort', () => {
  const tenths = fc.integer({min: -3000, max: 12_000}).map(n => n / 10);
  fc.assert(
    fc.property(fc.array(tenths, {minLength: 501, maxLength: 501}), values => {
      const sorted = Float64Array.from(values).sort();
      const {low, high} = coloursOf(values).at(0);
      for (const [got, exact] of [
        [low, sorted[10]],
        [high, sorted[490]],
      ]) {
        expect(Math.abs(got - exact)).toBeLessThan(Math.hypot(1, exact) / 8000);
      }
    }),
    {seed: 6, numRuns: 30},
  );
});

test.each([10, 1000])('wild spikes do not widen the range of %i values', n => {
  const {low, high} = coloursOf([1e30, -1e9, ...range(20, 30, 10 / n)]).at(0);
  expect(low).toBeGreaterThan(19.9);
  expect(high).toBeLessThan(30);
  expect(high - low).toBeGreaterThan(8.9);
});

test.each([0, -3.2, 55, 1279.9])(
  'a constant %d takes a middle shade',
  value => {
    const constant = coloursOf(Array(50).fill(value)).at(0);
    expect([7, 8]).toContain(shadeOf(value, constant));
  },
);

test('no values give no range', () => {
  expect(coloursOf([]).at(0)).toBeUndefined();
});

test('an hour of rising values recolours rarely, and ends within half a shade', () => {
  const colours = new ColourRange();
  const afterTenMinutes = new Set();
  for (let second = 0; second < 3600; second++) {
    colours.add(second / 36);
    const shown = colours.at(1000 * second);
    if (second > 600) afterTenMinutes.add(shown);
  }
  expect(afterTenMinutes.size).toBeLessThan(60);
  expect(colours.at(3_600_000).high).toBeGreaterThan(95);
});

test('shades are linear and clamped', () => {
  const shades = [-99, 10, 14.9, 15, 50, 89.9, 999].map(value =>
    shadeOf(value, {low: 10, high: 90}),
  );
  expect(shades).toEqual([0, 0, 0, 1, 8, 15, 15]);
});

test.each([
  [31.4, 128.2, ['31', '80', '128']],
  [-0.01, 2.41, ['0.0', '1.2', '2.4']],
  [1.402, 1.41, ['1.402', '1.406', '1.410']],
])('the legend of %d to %d reads %j', (low, high, ticks) => {
  expect(legendTicks({low, high})).toEqual(ticks);
});
