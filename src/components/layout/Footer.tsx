import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {pageStyles} from '@/components/layout/Page';
import {space} from '@/theme';

/** Keeps a screen's main actions in view under what scrolls. */
export const Footer = ({children}: PropsWithChildren) => (
  <View style={[pageStyles.content, styles.footer]}>{children}</View>
);

const styles = StyleSheet.create({
  footer: {paddingVertical: space.s, gap: space.s},
});
