import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {Appbar} from 'react-native-paper';
import {SafeAreaView} from 'react-native-safe-area-context';

import {colours} from '@/theme';

export type FrameProps = PropsWithChildren<{
  title: string;
  actions?: ReactNode;
}>;

type Props = FrameProps & {onBack?: () => void; overTabs?: boolean};

/** The app bar and page. It needs neither navigation nor storage, so start-up can use it. */
export const BareFrame = ({
  title,
  actions,
  onBack,
  overTabs,
  children,
}: Props) => {
  const {t} = useTranslation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Appbar.Header mode="small" dark style={styles.bar}>
        {onBack && (
          <Appbar.Action
            icon="arrow-left"
            isLeading
            size={32}
            color={colours.white}
            accessibilityLabel={t('common.back')}
            onPress={onBack}
          />
        )}
        <Appbar.Content title={title} color={colours.white} />
        <View style={styles.actions}>{actions}</View>
      </Appbar.Header>
      <SafeAreaView
        edges={overTabs ? ['left', 'right'] : ['left', 'right', 'bottom']}
        style={styles.page}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colours.page},
  bar: {backgroundColor: colours.darkGreen},
  actions: {flexDirection: 'row', alignItems: 'center'},
});
