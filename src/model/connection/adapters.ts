import type {UsbDevice} from '@/model/connection/serialTypes';

export type Chip = 'ftdi' | 'prolific' | 'unknown';

const CHIP_BY_VENDOR: Record<number, Chip> = {
  0x0403: 'ftdi',
  0x067b: 'prolific',
};

/** The adapters that the serial driver knows. Only FTDI and Prolific are supported. */
const ADAPTER_NAMES: Record<string, string> = {
  '0403:6001': 'FTDI FT232R',
  '0403:6010': 'FTDI FT2232H',
  '0403:6011': 'FTDI FT4232H',
  '0403:6014': 'FTDI FT232H',
  '0403:6015': 'FTDI FT-X',
  '067b:2303': 'Prolific PL2303',
  '067b:23a3': 'Prolific PL2303GC',
  '067b:23b3': 'Prolific PL2303GB',
  '067b:23c3': 'Prolific PL2303GT',
  '067b:23d3': 'Prolific PL2303GL',
  '067b:23e3': 'Prolific PL2303GE',
  '067b:23f3': 'Prolific PL2303GS',
  '10c4:ea60': 'Silicon Labs CP2102',
  '10c4:ea70': 'Silicon Labs CP2105',
  '10c4:ea71': 'Silicon Labs CP2108',
  '1a86:5523': 'Qinheng CH341A',
  '1a86:7523': 'Qinheng CH340',
};

export const usbIdOf = ({vendorId, productId}: UsbDevice) =>
  [vendorId, productId].map(id => id.toString(16).padStart(4, '0')).join(':');

export const adapterName = (device: UsbDevice) =>
  ADAPTER_NAMES[usbIdOf(device)];

export const chipOf = (device: UsbDevice): Chip =>
  (adapterName(device) && CHIP_BY_VENDOR[device.vendorId]) || 'unknown';

/** The device to offer first. A scanner or anything else unknown is never chosen for the operator. */
export const likeliestAdapter = (devices: UsbDevice[]) =>
  devices.find(device => chipOf(device) !== 'unknown') ??
  devices.find(adapterName);
