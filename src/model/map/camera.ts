import clamp from 'lodash/clamp';

import {middleOf, type Box} from '@/model/map/box';
import type {Place} from '@/model/map/mercator';

/** The place in the middle of the view. At zoom 0 the world is one tile wide, and each step doubles it. */
export type Camera = Place & {zoom: number};

export type Size = {width: number; height: number};

/** In dp from the middle of the view. */
export type Offset = {dx: number; dy: number};

export const TILE_DP = 256;

const MIN_ZOOM = 4;
const MAX_ZOOM = 21;
/** Shows the runs on either side of the vehicle. */
export const DRIVING_ZOOM = 19;
const CLOSEST_FIT = 20;

export const dpPerUnit = (zoom: number) => TILE_DP * 2 ** zoom;

export const offsetOf = (camera: Camera, {x, y}: Place): Offset => ({
  dx: (x - camera.x) * dpPerUnit(camera.zoom),
  dy: (y - camera.y) * dpPerUnit(camera.zoom),
});

/** Drags the ground by an offset. */
export const panned = ({x, y, zoom}: Camera, {dx, dy}: Offset): Camera => ({
  x: x - dx / dpPerUnit(zoom),
  y: clamp(y - dy / dpPerUnit(zoom), -1, 1),
  zoom,
});

/** The ground at `focus` stays where it is. */
export const zoomed = (camera: Camera, steps: number, focus: Offset) => {
  const held = panned(camera, {dx: -focus.dx, dy: -focus.dy});
  const zoom = clamp(camera.zoom + steps, MIN_ZOOM, MAX_ZOOM);
  return panned({...held, zoom}, focus);
};

/** Shows all of a box, clear of a margin in dp along each edge. */
export const fitted = (box: Box, {width, height}: Size, margins: Box) => {
  const zoomFor = (dp: number, units: number) =>
    Math.log2(Math.max(dp, TILE_DP / 4) / TILE_DP / units);
  const zoom = Math.min(
    zoomFor(width - margins.left - margins.right, box.right - box.left),
    zoomFor(height - margins.top - margins.bottom, box.bottom - box.top),
  );
  return panned(
    {...middleOf(box), zoom: clamp(zoom, MIN_ZOOM, CLOSEST_FIT)},
    {
      dx: (margins.left - margins.right) / 2,
      dy: (margins.top - margins.bottom) / 2,
    },
  );
};
