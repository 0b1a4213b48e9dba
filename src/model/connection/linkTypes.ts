import type {
  PortOpening,
  PortSettings,
  UsbDevice,
} from '@/model/connection/serialTypes';
import type {LinkFault} from '@/model/recording/eventTypes';
import type {ProfileId} from '@/model/sensor/profiles';
import type {
  RawFrame,
  SensorMode,
  SensorRecord,
} from '@/model/sensor/sensorTypes';

export const SILENCE_MS = 3000;

export type LinkState =
  'disconnected' | 'connecting' | 'streaming' | 'stale' | 'error';

/** What the operator asked for on Connect. */
export type LinkChoice = {
  device: UsbDevice;
  profileId: ProfileId;
  mode: SensorMode;
  port: PortSettings;
};

export type FaultReport = {event: LinkFault; detail?: string; leadMs?: number};

/** `bytes` follows the frames that those bytes completed. */
export type LinkEvents = {
  opened: [opening: PortOpening, baud: number];
  record: [SensorRecord];
  damage: [RawFrame];
  bytes: [Uint8Array];
  fault: [FaultReport];
};
