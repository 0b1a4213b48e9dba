import range from 'lodash/range';

import {boxAt, union} from '@/model/map/box';
import {Extent} from '@/model/map/Extent';
import {project} from '@/model/map/mercator';
import {marksIn, withSamples} from '@/model/map/sampleMarks';
import {windowFor} from '@/model/map/tiles';
import {paddockPlace} from '@/simulator/densePaddock';

const run = east => range(0, 900, 10).map(north => paddockPlace(east, north));
const around = places => places.map(boxAt).reduce(union);
const stray = project(0, 0);

const extentOf = places => {
  const extent = new Extent();
  places.forEach(place => extent.add(place));
  return extent.box;
};

test('a stray fix is left out, though it comes first and places many rows', () => {
  expect(extentOf([...Array(500).fill(stray), ...run(0)])).toEqual(
    around(run(0)),
  );
});

test('fixes scattered over the world never push the survey out', () => {
  const scattered = range(-80, 80).map(lat => project(lat, lat));
  expect(extentOf([...run(0), ...scattered, ...run(12)])).toEqual(
    around([...run(0), ...run(12)]),
  );
});

test('a second paddock down the road is kept', () => {
  const places = [...run(0), ...run(4000)];
  expect(extentOf(places)).toEqual(around(places));
});

test('samples widen the box, with or without points, unless they are stray', () => {
  const samples = [paddockPlace(-600, 0), paddockPlace(800, 50)];
  expect(withSamples(undefined, [stray, ...samples])).toEqual(around(samples));
  expect(withSamples(around(run(0)), [stray, ...samples])).toEqual(
    around([...run(0), ...samples]),
  );
});

test('only samples in view are marked, and the newest of those at one spot', () => {
  const marks = [0, 0, 40, 3000].map((east, id) => ({
    id,
    ...paddockPlace(east, 0),
  }));
  const inView = windowFor({...marks[0], zoom: 19}, {width: 900, height: 600});
  expect(marksIn(marks, inView).map(({id}) => id)).toEqual([2, 1]);
});
