import fc from 'fast-check';

import {boxAt, union} from '@/model/map/box';
import {fitted, offsetOf, panned, zoomed} from '@/model/map/camera';
import {Course} from '@/model/map/Course';
import {gridFor} from '@/model/map/grid';
import {EQUATOR_M, project, unproject} from '@/model/map/mercator';
import {Viewpoint} from '@/model/map/Viewpoint';
import {distanceM} from '@/model/position/distance';
import {paddockPlace} from '@/simulator/densePaddock';
import {paddockPosition} from '@/simulator/syntheticField';

const between = (min, max) => fc.double({min, max, noNaN: true});
const cameras = fc
  .tuple(between(-70, 70), between(-25, 180), between(12, 20))
  .map(([lat, lon, zoom]) => ({...project(lat, lon), zoom}));
const always = (...parts) => fc.assert(fc.property(...parts), {seed: 6});

const size = {width: 900, height: 600};
const margins = {left: 20, top: 20, right: 80, bottom: 100};

test("the projection matches PROJ's EPSG:3395 at 2° E, 1° N", () => {
  const {x, y} = project(1, 2);
  expect((x - project(0, 0).x) * EQUATOR_M).toBeCloseTo(222_638.9816, 3);
  expect(-y * EQUATOR_M).toBeCloseTo(110_579.9652, 3);
});

test('unproject undoes project to a millimetre', () => {
  always(between(-85, 85), between(-180, 180), (lat, lon) => {
    expect(distanceM({lat, lon}, unproject(project(lat, lon)))).toBeLessThan(
      0.001,
    );
  });
});

test('a field across 180° stays in one piece, and a pole is finite', () => {
  const apart = project(-16.8, -179.9995).x - project(-16.8, 179.9995).x;
  expect(apart * EQUATOR_M).toBeCloseTo(111.3, 1);
  expect(Number.isFinite(project(90, 0).y)).toBe(true);
});

test('zooming keeps the ground under the fingers, also at its limits', () => {
  always(cameras, between(-30, 30), between(-400, 400), (camera, steps, dx) => {
    const ground = panned(camera, {dx: -dx, dy: -50});
    const after = offsetOf(zoomed(camera, steps, {dx, dy: 50}), ground);
    expect(after).toEqual({dx: expect.closeTo(dx), dy: expect.closeTo(50)});
  });
});

test('a fitted box reaches the margins on its longer side', () => {
  const [northWest, southEast] = [paddockPlace(0, 200), paddockPlace(700, 0)];
  const camera = fitted(
    union(boxAt(northWest), boxAt(southEast)),
    size,
    margins,
  );
  expect(offsetOf(camera, northWest).dx).toBeCloseTo(-430);
  expect(offsetOf(camera, southEast).dx).toBeCloseTo(370);
});

test('one point, in a view smaller than its margins, still fits', () => {
  const tiny = {width: 50, height: 50};
  expect(fitted(boxAt(paddockPlace(0, 0)), tiny, margins).zoom).toBe(20);
});

test('the scale bar is a round length that is true on the ground', () => {
  always(cameras, camera => {
    const {metres, sideDp} = gridFor(camera);
    const end = panned(camera, {dx: sideDp, dy: 0});
    expect(String(metres)).toMatch(/^[125]0*$/);
    const measured = distanceM(unproject(camera), unproject(end));
    expect(Math.abs(measured / metres - 1)).toBeLessThan(0.01);
  });
});

test('the grid stays on the ground as the camera moves north', () => {
  const cornerAt = north =>
    gridFor({...paddockPlace(0, north), zoom: 19}).corner;
  expect(cornerAt(500).x).toBe(cornerAt(0).x);
});

test('following survives a zoom and a lost fix, and ends with a pan', () => {
  const viewpoint = new Viewpoint('follow');
  const survey = boxAt(paddockPlace(0, 0));
  const drive = vehicle => viewpoint.watch({size, margins, survey, vehicle});

  drive(undefined);
  expect(viewpoint.read().camera).toMatchObject(paddockPlace(0, 0));

  viewpoint.zoom(-1, {dx: 200, dy: 0});
  drive(paddockPlace(5, 5));
  drive(undefined);
  expect(viewpoint.read().camera).toEqual({...paddockPlace(5, 5), zoom: 18});

  viewpoint.pan({dx: 30, dy: 0});
  const {camera} = viewpoint.read();
  drive(paddockPlace(9, 9));
  expect(viewpoint.read()).toEqual({mode: 'free', camera});
});

test('the heading turns with the vehicle, and not with GPS jitter', () => {
  const course = new Course();
  const headingAt = (...at) => course.vehicleAt(paddockPosition(...at)).heading;
  expect(headingAt(0, 0)).toBeUndefined();
  expect(headingAt(0, 3)).toBeCloseTo(0);
  expect(headingAt(-1, 3)).toBeCloseTo(0);
  expect(headingAt(3, 3)).toBeCloseTo(90);
});
