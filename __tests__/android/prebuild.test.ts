import fs from 'node:fs';
import path from 'node:path';

import packageJson from '../../package.json';
import {generateProject} from './generateProject';
import {ROOT} from './run';

const ATTACHED = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';

const nameOf = element => element.$['android:name'];

describe('with no MapKit key', () => {
  let project, manifest, application, activity;

  const permissions = rule =>
    manifest['uses-permission']
      .filter(({$}) => $['tools:node'] === rule)
      .map(element => nameOf(element).replace('android.permission.', ''))
      .sort();

  beforeAll(async () => {
    project = generateProject({
      '.env': fs.readFileSync(path.join(ROOT, '.env.sample'), 'utf8'),
      'package.json': JSON.stringify({...packageJson, version: '2.13.4'}),
    });
    ({manifest} = await project.readXml('AndroidManifest.xml'));
    [application] = manifest.application;
    [activity] = application.activity;
  });
  afterAll(() => project?.remove());

  test('asks only for the permissions that logging and backup need', () => {
    expect(permissions(undefined)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('lets the linked packages add only network state and audio settings', () => {
    const folders = [
      ...project.autolink('resolve').modules.flatMap(({projects}) => projects),
      ...Object.values(
        project.autolink('react-native-config').dependencies,
      ).map(({platforms}) => platforms.android),
    ];
    const declared = [...permissions(undefined), ...permissions('remove')];
    const added = folders
      .map(({sourceDir}) =>
        path.join(sourceDir, 'src/main/AndroidManifest.xml'),
      )
      .filter(file => fs.existsSync(file))
      .flatMap(
        file =>
          fs.readFileSync(file, 'utf8').match(/(?<=\.permission\.)\w+/g) ?? [],
      )
      .filter(name => !declared.includes(name));

    expect(new Set(added)).toEqual(
      new Set(['ACCESS_NETWORK_STATE', 'MODIFY_AUDIO_SETTINGS']),
    );
  });

  test('allows neither system backup nor cleartext HTTP', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:usesCleartextTraffic': 'false',
    });
  });

  test('declares the logging service with its types, and no other', () => {
    expect(application.service.map(({$}) => $)).toEqual([
      {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:exported': 'false',
        'android:foregroundServiceType': 'location|connectedDevice',
      },
    ]);
  });

  test('has a launcher icon and a plain one for the notification', async () => {
    expect(
      await project.readXml('res/mipmap-anydpi-v26/ic_launcher.xml'),
    ).toHaveProperty('adaptive-icon');
    expect(await project.readXml('res/drawable/ic_logging.xml')).toHaveProperty(
      'vector.path',
    );
  });

  test('claims the four makes of serial adapter, by decimal vendor id', async () => {
    const {resources} = await project.readXml('res/xml/device_filter.xml');

    expect(
      activity['intent-filter'].flatMap(({action}) => action.map(nameOf)),
    ).toContain(ATTACHED);
    expect(activity['meta-data']).toEqual([
      {$: {'android:name': ATTACHED, 'android:resource': '@xml/device_filter'}},
    ]);
    expect(resources['usb-device']).toEqual(
      ['1027', '1659', '4292', '6790'].map(id => ({$: {'vendor-id': id}})),
    );
  });

  test('keeps one activity through an attachment, a scanner or a turn of the tablet', () => {
    expect(activity.$).toMatchObject({
      'android:launchMode': 'singleTask',
      'android:screenOrientation': 'unspecified',
    });
    expect(activity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining([
        'keyboard',
        'keyboardHidden',
        'navigation',
        'orientation',
        'screenSize',
      ]),
    );
  });

  test('can see the battery and location settings pages', () => {
    const actions = manifest.queries
      .flatMap(({intent}) => intent)
      .flatMap(({action}) => action.map(nameOf));

    expect(actions).toContain(
      'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
    );
    expect(actions).toContain('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  test("is light in dark mode, and launches without the template's logo", () => {
    const styles = project.read('app/src/main/res/values/styles.xml');

    expect(styles).toContain('name="AppTheme" parent="Theme.AppCompat.Light');
    expect(styles).not.toContain('splashscreen_logo');
  });

  test("takes its version code from the package's version", () => {
    expect(project.read('app/build.gradle')).toMatch(
      /versionCode 2013004\s+versionName "2\.13\.4"/,
    );
  });

  test('compiles every patched Expo module, in place of its precompiled form', () => {
    const {modules, configuration} = project.autolink('resolve');
    const patched = fs
      .readdirSync(path.join(ROOT, 'patches'))
      .map(file => file.split('+')[0]);
    const projects = modules
      .filter(({packageName}) => patched.includes(packageName))
      .flatMap(module => module.projects.map(({name}) => name));

    expect(projects).toContain('expo-location');
    expect(configuration.buildFromSource).toEqual(projects);
  });

  test('links the USB and service packages, and nothing of Yandex', () => {
    const linked = Object.keys(
      project.autolink('react-native-config').dependencies,
    );

    expect(linked).toContain('react-native-usb-serialport-for-android');
    expect(linked).toContain('react-native-background-actions');
    expect(linked).not.toContain('react-native-yamap-plus');
    expect(project.read('gradle.properties')).not.toContain('minSdkVersion');
  });

  test('adds nothing twice when prebuild runs over its own output', async () => {
    project.prebuild('--no-clean');
    const again = (await project.readXml('AndroidManifest.xml')).manifest;

    expect(again.queries).toEqual(manifest.queries);
    expect(again.application).toEqual(manifest.application);
  });
});

describe('with a MapKit key in .env', () => {
  let project;

  beforeAll(() => {
    project = generateProject({
      '.env': 'EXPO_PUBLIC_YANDEX_MAPKIT_KEY=made-up',
    });
  });
  afterAll(() => project?.remove());

  test('links Yandex, though Gradle does not read .env', () => {
    expect(project.autolink('react-native-config').dependencies).toHaveProperty(
      'react-native-yamap-plus',
    );
  });

  test('raises the lowest Android version to 8.0', () => {
    expect(project.read('gradle.properties')).toMatch(
      /^android\.minSdkVersion=26$/m,
    );
  });

  test('chooses the lite SDK before any library is configured', () => {
    const [beforePlugins] = project.read('build.gradle').split('apply plugin');

    expect(beforePlugins).toMatch(/^ext\.useYandexMapsLite = true$/m);
  });
});
