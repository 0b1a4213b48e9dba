import sumBy from 'lodash/sumBy';

import {offsetOf, panned, TILE_DP} from '@/model/map/camera';
import {PATH_UNITS_PER_DP} from '@/model/map/drawTile';
import {project} from '@/model/map/mercator';
import {PointCloud} from '@/model/map/PointCloud';
import {TileCells} from '@/model/map/TileCells';
import {TilePainter} from '@/model/map/TilePainter';
import {tilesIn, windowFor} from '@/model/map/tiles';
import {paddockPlace, paddockReadings} from '@/simulator/densePaddock';
import {settle} from '@/simulator/settle';

const size = {width: 1280, height: 800};
const range = {low: 20, high: 100};
const overDay = {...paddockPlace(780, 550), zoom: 16.4};

const day = new PointCloud();
for (const {lat, lon, values} of paddockReadings(288_000))
  day.add(project(lat, lon), values[0]);

afterEach(() => jest.restoreAllMocks());

/** `show` gives what was read and painted between each two yields. */
const easel = (cloud, camera) => {
  let steps = [];
  const painter = new TilePainter({
    delay: async ms => void steps.push({ms, read: 0, painted: 0}),
  });
  const known = new Set();
  painter.subscribe(() => {
    const before = known.size;
    painter.read().drawings.forEach(drawing => known.add(drawing));
    steps.at(-1).painted += known.size - before;
  });
  const {gather} = TileCells.prototype;
  jest.spyOn(TileCells.prototype, 'gather').mockImplementation(function (
    ...args
  ) {
    const read = gather.apply(this, args);
    steps.at(-1).read += read;
    return read;
  });

  const show = async (changes = {}) => {
    const now = {cloud, camera, range, ramp: 'viridis', ...changes};
    steps = [];
    painter.show({
      plot: {...now, count: now.cloud.count},
      ramp: now.ramp,
      inView: windowFor(now.camera, size),
    });
    await settle();
    return steps;
  };
  return {show, painter, drawings: () => painter.read().drawings};
};

test('a dot is drawn where its point is, in its shade', async () => {
  const cloud = new PointCloud();
  const camera = {...paddockPlace(17, 31), zoom: 21};
  cloud.add(camera, 61);
  cloud.add(project(0, 0), 20);
  const {show, drawings} = easel(cloud, camera);
  await show();

  expect(drawings()).toHaveLength(1);
  const [{level, column, row, paths}] = drawings();
  const [, x, y] = /^M(\d+) (\d+)h1$/.exec(paths[8]);
  const along = (tile, units) =>
    (tile + units / PATH_UNITS_PER_DP / TILE_DP) / 2 ** level;
  const {dx, dy} = offsetOf(camera, {x: along(column, x), y: along(row, y)});
  expect(Math.hypot(dx, dy)).toBeLessThan(0.5);
});

test('a whole day is drawn in small steps, with every point pooled once', async () => {
  const {show, drawings} = easel(day, overDay);
  const steps = await show();

  expect(sumBy(drawings(), 'pointCount')).toBe(day.count);
  const dots = sumBy(drawings(), ({paths}) => paths.join('').split('M').length);
  expect(dots).toBeLessThan(20_000);
  for (const {read, painted} of steps) {
    expect(read).toBeLessThan(21_000);
    expect(painted).toBeLessThanOrEqual(1);
  }
});

test('at the end of the day a new point is read once and repaints one tile', async () => {
  const {show} = easel(day, overDay);
  await show();
  day.add(overDay, 50);
  const steps = await show();
  expect([sumBy(steps, 'read'), sumBy(steps, 'painted')]).toEqual([1, 1]);
});

test('a drifting range repaints tiles slowly, and a new ramp at once, with no point read again', async () => {
  const {show, drawings} = easel(day, overDay);
  await show();
  const tiles = drawings().length;
  const totals = steps =>
    ['read', 'painted', 'ms'].map(key => sumBy(steps, key));

  expect(totals(await show({range: {low: 0, high: 90}}))).toEqual([
    0,
    tiles,
    100 * tiles,
  ]);
  expect(totals(await show({ramp: 'redblue'}))).toEqual([0, tiles, 0]);
});

test('a long pan keeps only the tiles in view', async () => {
  let camera = {...paddockPlace(0, 500), zoom: 19};
  const {show, drawings} = easel(day, camera);
  await show();
  for (let step = 0; step < 20; step++) {
    camera = panned(camera, {dx: -TILE_DP, dy: 0});
    expect(sumBy(await show({camera}), 'painted')).toBeLessThanOrEqual(5);
  }
  expect(drawings()).toHaveLength(tilesIn(windowFor(camera, size)).length);
});

test('the old level stands in until the new one is drawn', async () => {
  const {show, painter, drawings} = easel(day, overDay);
  await show();
  const seen = new Set();
  painter.subscribe(() =>
    seen.add([...new Set(drawings().map(({level}) => level))].join()),
  );
  await show({camera: {...overDay, zoom: 17.4}});
  expect([...seen]).toEqual(['16,17', '17']);
});
