import {StyleSheet, View} from 'react-native';
import {Icon, Text} from 'react-native-paper';

import {colours, space} from '@/theme';

export const EmptyMessage = ({icon, text}: {icon: string; text: string}) => (
  <View style={styles.empty}>
    <Icon source={icon} size={64} color={colours.green} />
    <Text variant="titleMedium" style={styles.text}>
      {text}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  empty: {alignItems: 'center', gap: space.m, paddingVertical: 2 * space.l},
  text: {textAlign: 'center'},
});
