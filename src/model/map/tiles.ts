import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import {middleOf, type Box} from '@/model/map/box';
import {dpPerUnit, type Camera, type Size} from '@/model/map/camera';

/** A fixed square of ground, drawn for the whole zoom `level`. */
export type TileAddress = {level: number; column: number; row: number};

/** The first and last columns and rows in view. It changes far less often than the camera. */
export type TileWindow = Box & {level: number};

export const windowFor = (camera: Camera, size: Size): TileWindow => {
  // Tiles are stretched sooner than shrunk, since on Android each one is a bitmap.
  const level = Math.floor(camera.zoom + 0.25);
  const tileAt = (middle: number, dp: number) =>
    Math.floor((middle + dp / dpPerUnit(camera.zoom)) * 2 ** level);
  return {
    level,
    left: tileAt(camera.x, -size.width / 2),
    right: tileAt(camera.x, size.width / 2),
    top: tileAt(camera.y, -size.height / 2),
    bottom: tileAt(camera.y, size.height / 2),
  };
};

export const windowBox = ({level, ...tiles}: TileWindow): Box => ({
  left: tiles.left / 2 ** level,
  top: tiles.top / 2 ** level,
  right: (tiles.right + 1) / 2 ** level,
  bottom: (tiles.bottom + 1) / 2 ** level,
});

export const tileBox = ({level, column, row}: TileAddress) =>
  windowBox({level, left: column, right: column, top: row, bottom: row});

export const tileKey = ({level, column, row}: TileAddress) =>
  `${level}/${column}/${row}`;

/** From the middle outwards. */
export const tilesIn = ({level, ...tiles}: TileWindow): TileAddress[] => {
  const {x, y} = middleOf(tiles);
  return sortBy(
    range(tiles.top, tiles.bottom + 1).flatMap(row =>
      range(tiles.left, tiles.right + 1).map(column => ({level, column, row})),
    ),
    ({column, row}) => Math.hypot(column - x, row - y),
  );
};
