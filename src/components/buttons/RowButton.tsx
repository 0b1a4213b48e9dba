import {StyleSheet} from 'react-native';
import {IconButton} from 'react-native-paper';

import {GLOVE_TARGET} from '@/theme';

type Props = {icon: string; label: string; onPress: () => void};

/** An action on one row of a list. */
export const RowButton = ({label, ...button}: Props) => (
  <IconButton
    {...button}
    size={28}
    accessibilityLabel={label}
    style={styles.button}
  />
);

const styles = StyleSheet.create({
  button: {width: GLOVE_TARGET, height: GLOVE_TARGET, margin: 0},
});
