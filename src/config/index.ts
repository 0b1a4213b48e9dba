import manifest from '../../package.json';

export const APP_VERSION: string = manifest.version;

/** Without a key the Yandex package is not linked, and importing it throws. */
export const MAPKIT_KEY: string | undefined =
  process.env.EXPO_PUBLIC_YANDEX_MAPKIT_KEY || undefined;
