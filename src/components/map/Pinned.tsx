import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {offsetOf, type Camera} from '@/model/map/camera';
import type {Place} from '@/model/map/mercator';

type Props = PropsWithChildren<{
  camera: Camera;
  /** Must be near the view, because a transform holds only 32-bit floats. */
  at: Place;
  /** The zoom that the children are laid out for, if not the camera's. */
  zoom?: number;
}>;

/** Puts its children's origin on the ground, so that a gesture changes one transform and redraws nothing. */
export const Pinned = ({camera, at, zoom = camera.zoom, children}: Props) => {
  const {dx, dy} = offsetOf(camera, at);
  const transform = [
    {translateX: dx},
    {translateY: dy},
    {scale: 2 ** (camera.zoom - zoom)},
  ];
  return <View style={[styles.origin, {transform}]}>{children}</View>;
};

const styles = StyleSheet.create({
  origin: {position: 'absolute', left: '50%', top: '50%', width: 0, height: 0},
});
