import {useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput as NativeInput, StyleSheet, View} from 'react-native';
import {TextInput} from 'react-native-paper';

import {InputNote} from '@/components/forms/InputNote';
import type {useScanBox} from '@/screens/TakeSampleScreen/useScanBox';
import {CORNER} from '@/theme';

type Props = {
  ref: RefObject<NativeInput | null>;
  box: ReturnType<typeof useScanBox>;
};

export const ScanInput = ({ref, box}: Props) => {
  const {t} = useTranslation();
  const [focused, setFocused] = useState(false);
  const label = t('samples.id');

  return (
    <View>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        // The browser build does not know `submitBehavior`.
        blurOnSubmit={false}
        error={box.missing}
        // The value only lifts the label. Written back to the box, it would race the scanner's keys.
        value={box.text}
        render={props => <NativeInput {...props} value={undefined} />}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...box.events}
        style={styles.input}
        outlineStyle={styles.outline}
      />
      <InputNote
        error={box.missing && t('common.invalid.required', {label})}
        hint={t(focused ? 'samples.ready' : 'samples.notReady')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  input: {height: 64, fontSize: 24},
  outline: {borderRadius: CORNER},
});
