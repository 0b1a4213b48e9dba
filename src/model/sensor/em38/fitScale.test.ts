import {fitScale} from '@/model/sensor/em38/fitScale';

test.each([
  [-325, 325, -1],
  [-325, 40.6, -0.125],
  [-325, 32.5, -0.1],
  [-3250, 40.6, -0.0125],
  [-100, 10, -0.1],
  [-105, 100, -1],
  [-95, 100, -1],
  [325, -40.6, -0.125],
])(
  'a count of %i shown as %f has the factor %f',
  (count, displayed, factor) => {
    expect(fitScale(count, displayed)).toEqual({factor});
  },
);

test.each([
  [-99, 9.9, 'too_small'],
  [99, -9.9, 'too_small'],
  [0, 0, 'too_small'],
  [-106, 100, 'no_fit'],
  [-94, 100, 'no_fit'],
  [-325, 36.5, 'no_fit'],
  [325, 40.6, 'no_fit'],
  [0, 40, 'no_fit'],
  [-325, NaN, 'no_fit'],
  [-325, Infinity, 'no_fit'],
])(
  'a count of %i shown as %f is refused as %s',
  (count, displayed, problem) => {
    expect(fitScale(count, displayed)).toEqual({problem});
  },
);
