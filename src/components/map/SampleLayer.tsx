import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Pinned} from '@/components/map/Pinned';
import {offsetOf, type Camera} from '@/model/map/camera';
import {marksIn, type SampleMark} from '@/model/map/sampleMarks';
import type {TileWindow} from '@/model/map/tiles';
import {colours, CORNER} from '@/theme';

type Props = {marks: SampleMark[]; camera: Camera; inView: TileWindow};

/** More names than this would hide the survey. */
const MOST_NAMED = 25;
const MARK_DP = 18;
const NAME_DP = 140;

export const SampleLayer = ({marks, camera, inView}: Props) => {
  const {t} = useTranslation();
  const {zoom} = camera;
  const shown = useMemo(() => marksIn(marks, inView), [marks, inView]);

  const views = useMemo(
    () =>
      shown.map(mark => {
        const {dx, dy} = offsetOf({...shown[0]!, zoom}, mark);
        return (
          <View
            key={mark.id}
            accessible
            accessibilityLabel={t('map.sample', {id: mark.sampleId})}
            style={[styles.mark, {left: dx, top: dy}]}>
            <View style={styles.diamond} />
            {shown.length <= MOST_NAMED && (
              <Text variant="labelMedium" numberOfLines={1} style={styles.name}>
                {mark.sampleId}
              </Text>
            )}
          </View>
        );
      }),
    [shown, zoom, t],
  );

  return (
    shown[0] && (
      <Pinned camera={camera} at={shown[0]}>
        {views}
      </Pinned>
    )
  );
};

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    width: NAME_DP,
    marginLeft: -NAME_DP / 2,
    marginTop: -MARK_DP / 2,
    alignItems: 'center',
    gap: 6,
  },
  diamond: {
    width: MARK_DP,
    height: MARK_DP,
    borderWidth: 3,
    borderColor: colours.text,
    backgroundColor: colours.white,
    transform: [{rotate: '45deg'}],
  },
  name: {
    paddingHorizontal: 4,
    borderRadius: CORNER,
    backgroundColor: colours.white,
  },
});
