import {useMemo} from 'react';

import type {Camera, Size} from '@/model/map/camera';
import {windowFor} from '@/model/map/tiles';

/** The same object until a tile enters or leaves the view. */
export const useTileWindow = (camera: Camera, size: Size) => {
  const {level, left, top, right, bottom} = windowFor(camera, size);
  return useMemo(
    () => ({level, left, top, right, bottom}),
    [level, left, top, right, bottom],
  );
};
