import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';

import {SHADES} from '@/components/map/ramps';
import {TILE_DP} from '@/model/map/camera';
import {PATH_UNITS_PER_DP, type TileDrawing} from '@/model/map/drawTile';

const Dots = ({drawing: {paths, ramp, dotDp}}: {drawing: TileDrawing}) => {
  // A dot belongs to one tile, and may hang over its edge.
  const rim = Math.ceil(dotDp / 2) + 1;
  const side = TILE_DP + 2 * rim;
  return (
    <Svg
      width={side}
      height={side}
      viewBox={[-rim, -rim, side, side]
        .map(dp => dp * PATH_UNITS_PER_DP)
        .join(' ')}
      style={{margin: -rim}}>
      {paths.map((path, shade) =>
        path ? (
          <Path
            key={shade}
            testID="map-dots"
            d={path}
            fill="none"
            stroke={SHADES[ramp][shade]}
            strokeWidth={dotDp * PATH_UNITS_PER_DP}
            strokeLinecap="round"
          />
        ) : null,
      )}
    </Svg>
  );
};

export const DotTile = memo(Dots);
