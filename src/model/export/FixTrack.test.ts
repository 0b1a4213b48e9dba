import {FixTrack} from '@/model/export/FixTrack';

const GOOD = {lat: 10, lon: 20, altM: 100, accuracyM: 2, mock: false};

const placeAt = (at, first, second, secondAt = 1000) => {
  const track = new FixTrack(5);
  track.add({at: 0, fix: {...GOOD, ...first}});
  track.add({at: secondAt, fix: {...GOOD, lat: 11, ...second}});
  return track.place(at, Infinity);
};

test('between two good fixes it interpolates, and takes the worse accuracy', () => {
  expect(placeAt(250, {}, {lon: 22, altM: 104, accuracyM: 4})).toEqual({
    fix: {lat: 10.25, lon: 20.5, altM: 101, accuracyM: 4, mock: false},
    problem: null,
  });
});

test('it takes the short way across 180 degrees', () => {
  expect(placeAt(750, {lon: 179.5}, {lon: -179.5}).fix.lon).toBe(-179.75);
});

test.each([
  ['the next fix is poor', 500, {}, {accuracyM: 9}, 1000, null],
  ['the last fix is poor', 500, {accuracyM: 9}, {}, 1000, 'poor_accuracy'],
  ['the fixes are 5 s apart', 500, {}, {}, 5000, null],
  ['the last fix is 5 s old', 5000, {}, {}, 6000, 'old_fix'],
])(
  'when %s, the last fix and the ordinary rule apply',
  (_name, at, first, second, secondAt, problem) => {
    expect(placeAt(at, first, second, secondAt)).toMatchObject({
      fix: {lat: 10},
      problem,
    });
  },
);

test('it gives no answer while the next fix may still come', () => {
  const track = new FixTrack(5);
  track.add({at: 0, fix: GOOD});

  expect(track.place(500, 4999)).toBeUndefined();
  expect(track.place(500, 5000)).toEqual({fix: GOOD, problem: null});
});

test('it waits for a fix of the same millisecond, which may be on the next page', () => {
  expect(new FixTrack(5).place(500, 500)).toBeUndefined();
});
