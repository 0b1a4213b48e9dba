import {MD3LightTheme, type MD3Theme} from 'react-native-paper';

import mapValues from 'lodash/mapValues';

export const colours = {
  green: '#00753A',
  darkGreen: '#00582B',
  paleGreen: '#DDF5E2',
  white: '#FFFFFF',
  page: '#EEEEEE',
  line: '#C9CED2',
  text: '#1A202C',
  mutedText: '#3F4B55',
  red: '#C01818',
  ground: '#B3B0A9',
  gridLine: '#D2D0CB',
};

/** A state is told by its icon and words as well as its colour. */
export const MOODS = {
  good: {fill: colours.green, ink: colours.white, icon: 'check-circle'},
  /** Good news among buttons, where a solid green would pass for one. */
  done: {fill: colours.paleGreen, ink: colours.darkGreen, icon: 'check-circle'},
  warning: {fill: '#FFC233', ink: colours.text, icon: 'alert'},
  bad: {fill: colours.red, ink: colours.white, icon: 'alert-octagon'},
  idle: {fill: '#DDE1E4', ink: colours.text, icon: 'information-outline'},
};
export type Mood = keyof typeof MOODS;

export const space = {s: 8, m: 16, l: 24};
export const CORNER = 4;
export const GLOVE_TARGET = 56;

export const fonts = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
};

const {white} = colours;

export const materialTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: 1,
  // Two points above Material's sizes, for a tablet at arm's length.
  fonts: mapValues(MD3LightTheme.fonts, font => ({
    ...font,
    ...('fontSize' in font && {
      fontSize: font.fontSize + 2,
      lineHeight: font.lineHeight + 2,
    }),
    fontFamily: font.fontWeight === '500' ? fonts.medium : fonts.regular,
    fontWeight: 'normal',
  })) as MD3Theme['fonts'],
  colors: {
    ...MD3LightTheme.colors,
    primary: colours.green,
    primaryContainer: colours.green,
    onPrimaryContainer: white,
    secondaryContainer: colours.paleGreen,
    onSecondaryContainer: colours.darkGreen,
    inversePrimary: colours.paleGreen,
    background: white,
    surface: white,
    surfaceVariant: colours.page,
    onSurface: colours.text,
    onSurfaceVariant: colours.mutedText,
    outlineVariant: colours.line,
    error: colours.red,
    elevation: {
      level0: 'transparent',
      level1: white,
      level2: white,
      level3: white,
      level4: white,
      level5: white,
    },
  },
};
