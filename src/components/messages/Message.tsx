import {StyleSheet, View} from 'react-native';
import {Icon, Text} from 'react-native-paper';

import {
  ActionButton,
  type ActionButtonProps,
} from '@/components/buttons/ActionButton';
import {CORNER, MOODS, space, type Mood} from '@/theme';

type Props = {
  mood: Mood;
  title: string;
  text?: string;
  action?: ActionButtonProps;
  /** Runs edge to edge, as a bar. */
  bar?: boolean;
  testID?: string;
};

export const Message = ({mood, title, text, action, bar, testID}: Props) => {
  const {fill, ink, icon} = MOODS[mood];
  return (
    <View
      testID={testID}
      aria-live={mood === 'bad' ? 'assertive' : 'off'}
      style={[styles.message, !bar && styles.rounded, {backgroundColor: fill}]}>
      <Icon source={icon} size={28} color={ink} />
      <View style={styles.words}>
        <Text variant="titleMedium" style={{color: ink}}>
          {title}
        </Text>
        {text ? (
          <Text variant="bodyMedium" style={{color: ink}}>
            {text}
          </Text>
        ) : null}
      </View>
      {action && <ActionButton {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  rounded: {borderRadius: CORNER},
  words: {flex: 1},
});
