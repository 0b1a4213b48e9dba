import * as Location from 'expo-location';

import type {Fix, PositionProvider} from '@/model/position/positionTypes';

const toFix = ({coords, mocked, timestamp}: Location.LocationObject): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  // Android gives 0 for whatever the fix lacks.
  altM: coords.altitude || undefined,
  // It is a 32-bit float there, so 0.1 arrives as a hair over a limit of 0.1.
  accuracyM: Number(coords.accuracy?.toPrecision(6)) || undefined,
  mock: mocked === true,
  time: timestamp,
});

export const gps: PositionProvider = {
  access: async ask => {
    const permission = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!permission.granted) return 'denied';
    if (permission.android?.accuracy !== 'fine') return 'approximate';
    return (await Location.hasServicesEnabledAsync())
      ? 'granted'
      : 'switched_off';
  },

  watch: async onFix => {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.BestForNavigation,
        distanceInterval: 0,
        // The default of 500 ms would thin out an external receiver's fixes.
        timeInterval: 100,
        // That dialog demands Google Location Accuracy, which disturbs mock fixes.
        mayShowUserSettingsDialog: false,
      },
      location => onFix(toFix(location)),
    );
    return () => subscription.remove();
  },
};
