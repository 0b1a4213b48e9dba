import {StyleSheet} from 'react-native';
import {Button} from 'react-native-paper';

import {colours, CORNER, GLOVE_TARGET} from '@/theme';

export type ActionButtonProps = {
  label: string;
  onPress: () => unknown;
  icon?: string;
  kind?: 'main' | 'plain' | 'danger';
  busy?: boolean;
  disabled?: boolean;
  /** Takes an equal share of its row. */
  grow?: boolean;
};

export const ActionButton = ({
  label,
  onPress,
  icon,
  kind = 'plain',
  busy,
  disabled,
  grow,
}: ActionButtonProps) => (
  <Button
    mode={kind === 'main' ? 'contained' : 'outlined'}
    buttonColor={kind === 'main' ? undefined : colours.white}
    textColor={kind === 'danger' ? colours.red : undefined}
    icon={icon}
    loading={busy}
    disabled={disabled}
    accessibilityLabel={label}
    onPress={() => onPress()}
    style={[styles.button, grow && styles.grow]}
    contentStyle={styles.content}
    labelStyle={styles.label}>
    {label}
  </Button>
);

const styles = StyleSheet.create({
  button: {borderRadius: CORNER},
  grow: {flexGrow: 1},
  content: {minHeight: GLOVE_TARGET},
  label: {fontSize: 18, lineHeight: 24},
});
