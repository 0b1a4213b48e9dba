import {TILE_DP} from '@/model/map/camera';
import {SHADE_COUNT, shadeOf, type ValueRange} from '@/model/map/shades';
import {CELL_NUMBERS, type TileCells} from '@/model/map/TileCells';
import type {TileAddress} from '@/model/map/tiles';
import type {Ramp} from '@/model/settings/settingsTypes';

/** Paths hold whole numbers, which are much quicker to write and to parse. */
export const PATH_UNITS_PER_DP = 4;

/** Just enough for the dots of neighbouring cells to close up. */
const DOT_CELLS = 1.5;

export type TileDrawing = TileAddress & {
  pointCount: number;
  range: ValueRange;
  ramp: Ramp;
  dotDp: number;
  /** By shade, SVG path data in which each dot is a stub of line for a round cap to fill out. */
  paths: string[];
};

/** One dot for each cell, at the mean place and value of its points. */
export const drawTile = (
  {address, across, pointCount, sums = new Float64Array()}: TileCells,
  range: ValueRange,
  ramp: Ramp,
): TileDrawing => {
  const dots = Array.from({length: SHADE_COUNT}, (): string[] => []);
  for (let cell = 0; cell < sums.length; cell += CELL_NUMBERS) {
    const count = sums[cell]!;
    if (count === 0) continue;
    const units = (TILE_DP * PATH_UNITS_PER_DP) / count;
    const x = (sums[cell + 1]! * units) | 0;
    const y = (sums[cell + 2]! * units) | 0;
    dots[shadeOf(sums[cell + 3]! / count, range)]!.push(`M${x} ${y}h1`);
  }
  return {
    ...address,
    pointCount,
    range,
    ramp,
    dotDp: (DOT_CELLS * TILE_DP) / across,
    paths: dots.map(shade => shade.join('')),
  };
};
