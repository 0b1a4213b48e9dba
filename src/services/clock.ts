import {UsbSerialManager} from 'react-native-usb-serialport-for-android';

import type {Clock} from '@/model/time/clock';
import {monotonicNow, wallNow} from '@/services/platform';

export const clock: Clock = {
  monotonic: () => Math.floor(monotonicNow()),
  wall: wallNow,
  delay: ms => UsbSerialManager.delay(ms),
};
