import type {ViewStyle} from 'react-native';

import {colours, CORNER, GLOVE_TARGET} from '@/theme';

/** The white backing of whatever floats over the map. */
export const PLATE = {
  minWidth: GLOVE_TARGET,
  minHeight: GLOVE_TARGET,
  justifyContent: 'center',
  paddingHorizontal: 12,
  borderWidth: 1,
  borderColor: colours.mutedText,
  borderRadius: CORNER,
  backgroundColor: colours.white,
} satisfies ViewStyle;
