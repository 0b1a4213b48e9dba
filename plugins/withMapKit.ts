import {
  AndroidConfig,
  CodeGenerator,
  withGradleProperties,
  withProjectBuildGradle,
  type ConfigPlugin,
} from 'expo/config-plugins';

const withMinSdk: ConfigPlugin = config =>
  withGradleProperties(config, mod => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'android.minSdkVersion',
      '26',
    );
    return mod;
  });

/** Prepares the project for Yandex MapKit's lite SDK. react-native.config.js links the package when it finds this line. */
const withMapKit: ConfigPlugin = config =>
  withProjectBuildGradle(withMinSdk(config), mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      // The library wants a boolean, and gradle.properties holds only strings.
      newSrc: 'ext.useYandexMapsLite = true',
      anchor: /^allprojects/,
      offset: 0,
      tag: 'mapkit',
      comment: '//',
    }).contents;
    return mod;
  });

export default withMapKit;
