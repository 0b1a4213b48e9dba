import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {colours, space} from '@/theme';

type Props = {
  facts: [label: string, value: string | null | undefined | false][];
};

/** Labels beside their values. One without a value is left out. */
export const Facts = ({facts}: Props) => (
  <View style={styles.list}>
    {facts
      .filter(([, value]) => value)
      .map(([label, value], index) => (
        <View key={index} style={styles.fact}>
          <Text variant="bodyLarge" style={styles.label}>
            {label}
          </Text>
          <Text variant="bodyLarge" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
  </View>
);

const styles = StyleSheet.create({
  list: {gap: space.s},
  fact: {flexDirection: 'row', gap: space.m},
  label: {flex: 2, color: colours.mutedText},
  value: {flex: 3},
});
