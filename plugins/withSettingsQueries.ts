import {withAndroidManifest, type ConfigPlugin} from 'expo/config-plugins';

import {isEqual, unionWith} from 'lodash';

const PAGES = [
  'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  'android.settings.LOCATION_SOURCE_SETTINGS',
];

/** `Linking.sendIntent` refuses a page that it cannot resolve, and Android 11+ may hide an undeclared one. */
const withSettingsQueries: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    const {manifest} = mod.modResults;
    const intent = PAGES.map(page => ({action: [{$: {'android:name': page}}]}));
    manifest.queries = unionWith(manifest.queries, [{intent}], isEqual);
    return mod;
  });

export default withSettingsQueries;
