import {useEffect, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {Dialog, Portal, Text} from 'react-native-paper';

import {
  ActionButton,
  type ActionButtonProps,
} from '@/components/buttons/ActionButton';
import {WrapRow} from '@/components/layout/WrapRow';
import {ErrorMessage} from '@/components/messages/ErrorMessage';
import {space} from '@/theme';

type Props = PropsWithChildren<{
  title: string;
  text?: string;
  error?: string;
  actions: ActionButtonProps[];
  closeLabel?: string;
  onClose: () => void;
}>;

/** A dialog, open for as long as it is rendered. */
export const Prompt = ({
  title,
  text,
  error,
  actions,
  closeLabel,
  onClose,
  children,
}: Props) => {
  const {t} = useTranslation();
  // It avoids only a keyboard that opens after it.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.aboveKeyboard}>
          <Dialog
            visible
            dismissable={false}
            dismissableBackButton
            onDismiss={onClose}
            style={styles.dialog}>
            <Dialog.Title>{title}</Dialog.Title>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {text ? <Text variant="bodyLarge">{text}</Text> : null}
              {children}
              <ErrorMessage error={error} />
              <WrapRow style={styles.actions}>
                <ActionButton
                  label={closeLabel ?? t('common.cancel')}
                  onPress={onClose}
                />
                {actions.map(action => (
                  <ActionButton key={action.label} {...action} />
                ))}
              </WrapRow>
            </ScrollView>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
};

const styles = StyleSheet.create({
  aboveKeyboard: {flex: 1},
  dialog: {alignSelf: 'center', width: '92%', maxWidth: 640, maxHeight: '92%'},
  content: {padding: space.l, paddingTop: 0, gap: space.m},
  actions: {justifyContent: 'flex-end'},
});
