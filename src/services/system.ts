import type {SystemSettings} from '@/model/core';
import {AppState, Linking} from '@/services/platform';

/** False with the screen off, and behind a system dialog. */
export const isVisible = () => AppState.currentState === 'active';

export const systemSettings: SystemSettings = {
  openPermissions: () => Linking.openSettings(),
  openLocation: () =>
    Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  openBatteryOptimisation: () =>
    Linking.sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'),
};
