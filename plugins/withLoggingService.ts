import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from 'expo/config-plugins';

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_LOCATION',
  // Lets a connectedDevice service start while no USB device is permitted.
  'CHANGE_NETWORK_STATE',
  'POST_NOTIFICATIONS',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

/** Declares the foreground service that keeps logging with the screen off. Its library gives it no type. */
const withLoggingService: ConfigPlugin = config =>
  withAndroidManifest(
    AndroidConfig.Permissions.withPermissions(config, PERMISSIONS),
    mod => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
        mod.modResults,
      );
      application.service = [
        ...(application.service ?? []).filter(
          ({$}) => $['android:name'] !== SERVICE,
        ),
        {
          $: {
            'android:name': SERVICE,
            'android:exported': 'false',
            'android:foregroundServiceType': 'location|connectedDevice',
          },
        },
      ];
      return mod;
    },
  );

export default withLoggingService;
