import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import {colours, space} from '@/theme';

type Props = {error: string | false | undefined; hint?: string};

/** The line under an input. Paper's own is fixed at 12 points, too small outdoors. */
export const InputNote = ({error, hint}: Props) =>
  error || hint ? (
    <Text
      variant="bodyMedium"
      style={[styles.note, {color: error ? colours.red : colours.mutedText}]}>
      {error || hint}
    </Text>
  ) : null;

const styles = StyleSheet.create({
  note: {paddingHorizontal: space.m, paddingTop: 4},
});
