import {usbIdOf} from '@/model/connection/adapters';
import type {UsbDevice} from '@/model/connection/serialTypes';

/**
 * Finds the operator's adapter again. Android gives no serial number and may
 * change its address, so it goes by vendor and product. A twin that was attached
 * beside it, such as a scanner's or a GPS receiver's cable, is left alone.
 */
export class AdapterMatcher {
  private twinIds: number[] = [];

  constructor(private chosen: UsbDevice) {}

  /** True after several came back at once, until one of them sends a record. */
  guessing = false;

  find(devices: UsbDevice[]) {
    const alike = this.alike(devices);
    const newcomers = alike.filter(
      ({deviceId}) => !this.twinIds.includes(deviceId),
    );
    const same = alike.find(({deviceId}) => deviceId === this.chosen.deviceId);
    const found = same ?? newcomers[0];

    if (!same)
      this.guessing = this.twinIds.length === 0 || newcomers.length > 1;
    this.chosen = found ?? this.chosen;
    this.twinIds = alike
      .filter(device => device !== found)
      .map(({deviceId}) => deviceId);
    return found;
  }

  /** Moves a guess on to the next twin. False if there is none. */
  guessAgain(devices: UsbDevice[]) {
    const alike = this.alike(devices);
    if (!this.guessing || alike.length < 2) return false;
    const at = alike.findIndex(
      ({deviceId}) => deviceId === this.chosen.deviceId,
    );
    this.chosen = alike[(at + 1) % alike.length]!;
    return true;
  }

  private alike(devices: UsbDevice[]) {
    return devices.filter(device => usbIdOf(device) === usbIdOf(this.chosen));
  }
}
