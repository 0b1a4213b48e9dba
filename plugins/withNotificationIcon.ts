import path from 'node:path';

import {withDangerousMod, XML, type ConfigPlugin} from 'expo/config-plugins';

const TRACK = {
  vector: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'android:width': '24dp',
      'android:height': '24dp',
      'android:viewportWidth': '24',
      'android:viewportHeight': '24',
    },
    path: {
      $: {
        'android:pathData': 'M4,20 H16 a4,4 0 0 0 0,-8 H8 a4,4 0 0 1 0,-8 H20',
        'android:strokeColor': '#FFFFFF',
        'android:strokeWidth': '3',
        'android:strokeLineCap': 'round',
      },
    },
  },
};

/**
 * Adds the drawable `ic_logging` for the service's notification. The launcher's adaptive
 * icon will not do: as a notification icon it crashes Android 8.0's system interface.
 */
const withNotificationIcon: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async mod => {
      await XML.writeXMLAsync({
        path: path.join(
          mod.modRequest.platformProjectRoot,
          'app/src/main/res/drawable/ic_logging.xml',
        ),
        xml: TRACK,
      });
      return mod;
    },
  ]);

export default withNotificationIcon;
