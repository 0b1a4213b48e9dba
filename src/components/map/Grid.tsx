import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import range from 'lodash/range';

import {Pinned} from '@/components/map/Pinned';
import type {Camera, Size} from '@/model/map/camera';
import {gridFor} from '@/model/map/grid';
import {colours} from '@/theme';

type Props = {camera: Camera; size: Size};

/** Thin views, since one Svg of this size would be a bitmap of the whole screen. */
export const Grid = ({camera, size: {width, height}}: Props) => {
  const {sideDp, corner} = gridFor(camera);

  const lines = useMemo(() => {
    const across = (dp: number) => {
      const squares = Math.ceil(dp / 2 / sideDp);
      return range(-squares, squares + 1).map(line => line * sideDp);
    };
    const long = Math.max(width, height) + sideDp;
    return [
      ...across(width).map(left => ({left, top: -long / 2, height: long})),
      ...across(height).map(top => ({top, left: -long / 2, width: long})),
    ].map((line, index) => <View key={index} style={[styles.line, line]} />);
  }, [sideDp, width, height]);

  return (
    <View testID="map-grid" style={[StyleSheet.absoluteFill, styles.ground]}>
      <Pinned camera={camera} at={corner}>
        {lines}
      </Pinned>
    </View>
  );
};

const styles = StyleSheet.create({
  // A middle grey, against which the palest and the darkest shades both stand out.
  ground: {backgroundColor: colours.ground},
  line: {
    position: 'absolute',
    width: 1,
    height: 1,
    backgroundColor: colours.gridLine,
  },
});
