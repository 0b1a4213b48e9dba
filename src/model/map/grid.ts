import {dpPerUnit, type Camera} from '@/model/map/camera';
import {metresPerUnit, unproject} from '@/model/map/mercator';

const WIDEST_DP = 160;

/** The grid's square, which is also the scale bar: a round length, and the corner nearest the camera. */
export const gridFor = (camera: Camera) => {
  // Lines are counted from the world's middle, so at the exact latitude they would slide as the camera moves.
  const unitM = metresPerUnit(Math.round(10 * unproject(camera).lat) / 10);
  const widestM = (WIDEST_DP / dpPerUnit(camera.zoom)) * unitM;
  const decade = 10 ** Math.floor(Math.log10(widestM));
  const metres = decade * ([5, 2].find(n => n * decade <= widestM) ?? 1);
  const side = metres / unitM;
  return {
    metres,
    sideDp: side * dpPerUnit(camera.zoom),
    corner: {
      x: side * Math.round(camera.x / side),
      y: side * Math.round(camera.y / side),
    },
  };
};
