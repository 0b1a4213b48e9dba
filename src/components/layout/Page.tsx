import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {space} from '@/theme';

/** A centred, scrolling column. Lists take `pageStyles.content` for the same look. */
export const Page = ({children}: PropsWithChildren) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={pageStyles.content}>
    {children}
  </ScrollView>
);

export const pageStyles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 880,
    alignSelf: 'center',
    padding: space.m,
    gap: space.m,
  },
});
