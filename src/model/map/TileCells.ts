import {overlaps, type Box} from '@/model/map/box';
import {BLOCK_POINTS, POINT_NUMBERS} from '@/model/map/PointCloud';
import type {Plot} from '@/model/map/PointFeed';
import {tileBox, type TileAddress} from '@/model/map/tiles';

/** The count of a cell's points, then the sums of their x and y, as shares of the tile, and of their values. */
export const CELL_NUMBERS = 4;

/** Close in, cells and so dots grow with the ground, which makes a run read as a band. */
const cellsAcross = (level: number) =>
  level <= 17 ? 48 : level === 18 ? 28 : 16;

/** A tile's points, pooled in cells so that its drawing is bounded however many there are. */
export class TileCells {
  readonly across: number;
  /** Undefined while the tile is empty. */
  sums: Float64Array | undefined;
  pointCount = 0;
  /** How many of the cloud's points have been considered. */
  seen = 0;

  private readonly box: Box;

  constructor(readonly address: TileAddress) {
    this.across = cellsAcross(address.level);
    this.box = tileBox(address);
  }

  /** Takes up new points until it has read about `budget` of them, and gives how many it read. */
  gather({cloud, count}: Plot, budget: number) {
    let read = 0;
    while (this.seen < count && read < budget) {
      const block = cloud.blocks[Math.floor(this.seen / BLOCK_POINTS)]!;
      const from = this.seen % BLOCK_POINTS;
      const length = Math.min(BLOCK_POINTS - from, count - this.seen);
      if (overlaps(block.box, this.box)) {
        this.pool(block.numbers, from, from + length);
        read += length;
      }
      this.seen += length;
    }
    return read;
  }

  private pool(numbers: Float64Array, from: number, to: number) {
    const {across} = this;
    const {level, column, row} = this.address;
    const tiles = 2 ** level;
    const end = POINT_NUMBERS * to;
    for (let at = POINT_NUMBERS * from; at < end; at += POINT_NUMBERS) {
      const x = numbers[at]! * tiles - column;
      const y = numbers[at + 1]! * tiles - row;
      if (x < 0 || x >= 1 || y < 0 || y >= 1) continue;

      const sums = (this.sums ??= new Float64Array(CELL_NUMBERS * across ** 2));
      const cell =
        CELL_NUMBERS * (((y * across) | 0) * across + ((x * across) | 0));
      sums[cell]!++;
      sums[cell + 1]! += x;
      sums[cell + 2]! += y;
      sums[cell + 3]! += numbers[at + 2]!;
      this.pointCount++;
    }
  }
}
