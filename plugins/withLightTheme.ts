import {
  AndroidConfig,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const {assignStylesValue, getStyleParent} = AndroidConfig.Styles;

/** Keeps native views light in the tablet's dark mode, and launches on the app's green. */
const withLightTheme: ConfigPlugin = config =>
  withAndroidStyles(config, mod => {
    const theme = getStyleParent(mod.modResults, {name: 'AppTheme'});
    if (!theme) {
      throw new Error('The Android template has no AppTheme.');
    }
    theme.$.parent = 'Theme.AppCompat.Light.NoActionBar';

    mod.modResults = assignStylesValue(mod.modResults, {
      add: true,
      parent: {name: 'Theme.App.SplashScreen'},
      name: 'android:windowBackground',
      value: '@color/colorPrimary',
    });
    return mod;
  });

export default withLightTheme;
