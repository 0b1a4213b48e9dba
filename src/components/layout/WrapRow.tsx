import {StyleSheet, View, type ViewProps} from 'react-native';

import {space} from '@/theme';

export const WrapRow = ({style, ...props}: ViewProps) => (
  <View style={[styles.row, style]} {...props} />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
  },
});
