// Every other test replaces this package, so its patched JavaScript runs only here.
import {EventEmitter} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import {buildSync} from 'esbuild';

import {ROOT} from './run';

const PACKAGE = 'react-native-usb-serialport-for-android';
const OPTIONS = {baudRate: 19200, dataBits: 8, stopBits: 1, parity: 0};

const java = name =>
  fs.readFileSync(
    path.join(
      ROOT,
      'node_modules',
      PACKAGE,
      `android/src/main/java/com/bastengao/usbserialport/${name}.java`,
    ),
    'utf8',
  );

// Taken from the Java, so that the two halves cannot drift apart.
const NATIVE_METHODS = java('UsbSerialportForAndroidModule').match(
  /(?<=@ReactMethod\s+public void )\w+/g,
);
const [READ_ERROR] = java('UsbSerialPortWrapper').match(
  /(?<=ReadErrorEvent = ")\w+/,
);

const [{text: bundle}] = buildSync({
  entryPoints: [PACKAGE],
  absWorkingDir: ROOT,
  // The entry that Metro takes.
  mainFields: ['react-native'],
  external: ['react-native'],
  bundle: true,
  format: 'cjs',
  write: false,
}).outputFiles;

const load = () => {
  const events = new EventEmitter();
  const native = {
    getConstants: () => ({}),
    ...Object.fromEntries(
      NATIVE_METHODS.map(name => [name, jest.fn().mockResolvedValue(null)]),
    ),
  };
  const reactNative = {
    Platform: {OS: 'android', select: choices => choices.default},
    NativeModules: {UsbSerialportForAndroid: native},
    NativeEventEmitter: class {
      addListener(name, listener) {
        events.on(name, listener);
        return {remove: () => events.off(name, listener)};
      }
    },
  };
  const module = {exports: {}};
  vm.runInNewContext(bundle, {module, require: () => reactNative});
  return {manager: module.exports.UsbSerialManager, native, events};
};

test('delay waits for the native timer', async () => {
  const {manager, native} = load();
  const done = jest.fn();
  let fire;
  native.delay.mockReturnValue(new Promise(resolve => (fire = resolve)));

  const waiting = manager.delay(250).then(done);
  await new Promise(setImmediate);
  expect(native.delay).toHaveBeenCalledWith(250);
  expect(done).not.toHaveBeenCalled();

  fire(null);
  await waiting;
  expect(done).toHaveBeenCalledWith(undefined);
});

test('a port hears only its own read errors', async () => {
  const {manager, events} = load();
  const listener = jest.fn();
  (await manager.open(1002, OPTIONS)).onError(listener);

  events.emit(READ_ERROR, {deviceId: 1003, message: 'theirs'});
  events.emit(READ_ERROR, {deviceId: 1002, message: 'ours'});

  expect(listener.mock.calls).toEqual([[{deviceId: 1002, message: 'ours'}]]);
});

test('close removes the listeners even when the native call fails', async () => {
  const {manager, native, events} = load();
  const port = await manager.open(1002, OPTIONS);
  port.onReceived(jest.fn());
  port.onError(jest.fn());
  expect(events.eventNames()).toHaveLength(2);
  native.close.mockRejectedValue(new Error('not open'));

  await expect(port.close()).rejects.toThrow('not open');

  expect(events.eventNames()).toEqual([]);
});
