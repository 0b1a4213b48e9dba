import {StyleSheet, View} from 'react-native';
import {RadioButton, Text} from 'react-native-paper';

import {colours, GLOVE_TARGET} from '@/theme';

type Props<Value> = {
  label: string;
  options: {value: Value; name: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One of a few, in rows large enough for a glove on a moving vehicle. */
export const RadioList = <Value extends string>({
  label,
  options,
  value: chosen,
  onChange,
}: Props<Value>) => (
  <View role="radiogroup" accessibilityLabel={label} style={styles.list}>
    <Text variant="labelLarge" style={styles.label}>
      {label}
    </Text>
    {options.map(({value, name}) => (
      <RadioButton.Item
        key={value}
        value={value}
        label={name}
        position="leading"
        status={value === chosen ? 'checked' : 'unchecked'}
        onPress={() => onChange(value)}
        style={styles.option}
        labelStyle={styles.name}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: {flexGrow: 1},
  label: {color: colours.mutedText},
  option: {minHeight: GLOVE_TARGET, paddingHorizontal: 0},
  name: {textAlign: 'left'},
});
