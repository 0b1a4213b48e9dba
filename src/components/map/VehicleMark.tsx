import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'react-native-paper';

import {colours} from '@/theme';

const MARK_DP = 40;

export const VehicleMark = ({heading}: {heading: number | undefined}) => {
  const {t} = useTranslation();
  return (
    <View
      accessible
      accessibilityLabel={t('map.vehicle')}
      style={[styles.mark, {transform: [{rotate: `${heading ?? 0}deg`}]}]}>
      <Icon
        source={heading === undefined ? 'circle-medium' : 'navigation'}
        size={24}
        color={colours.white}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    left: -MARK_DP / 2,
    top: -MARK_DP / 2,
    width: MARK_DP,
    height: MARK_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARK_DP / 2,
    borderWidth: 3,
    borderColor: colours.white,
    backgroundColor: colours.text,
  },
});
