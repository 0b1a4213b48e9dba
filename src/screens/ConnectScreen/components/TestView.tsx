import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Panel} from '@/components/layout/Panel';
import {describeChannels} from '@/components/sensor/columnLabel';
import type {ProfileId} from '@/model/sensor/profiles';
import {useAppSelector} from '@/store/hooks';
import {colours, space} from '@/theme';

/** The newest raw lines beside what they decode to. */
export const TestView = ({profileId}: {profileId: ProfileId}) => {
  const {t} = useTranslation();
  const {frames, damagedShare} = useAppSelector(({live}) => live.signal);
  const baud = useAppSelector(({live}) => live.link.port?.baud);

  return (
    <Panel
      title={t('connect.test')}
      corner={
        <Text variant="bodyLarge">
          {t('connect.testSummary', {
            baud,
            percent: Math.round(100 * damagedShare),
          })}
        </Text>
      }>
      <View style={styles.frames}>
        {frames.length === 0 && (
          <Text variant="bodyLarge">{t('connect.testEmpty')}</Text>
        )}
        {frames.map(({kind, rawLine, values = []}, index) => (
          <View key={index} style={styles.frame}>
            <Text numberOfLines={1} style={styles.raw}>
              {rawLine}
            </Text>
            <Text
              numberOfLines={1}
              style={[styles.decoded, kind === 'damage' && styles.damaged]}>
              {kind === 'record'
                ? describeChannels(profileId, values)
                : t(`connect.frame.${kind}`)}
            </Text>
          </View>
        ))}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  frames: {gap: 4},
  frame: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  raw: {flex: 4, fontFamily: 'monospace', fontSize: 12},
  decoded: {flex: 5, fontSize: 14},
  damaged: {color: colours.red},
});
