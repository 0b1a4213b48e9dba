import EventEmitter from 'eventemitter3';

import type {
  LinkChoice,
  LinkEvents,
  LinkState,
} from '@/model/connection/linkTypes';
import {PortKeeper} from '@/model/connection/PortKeeper';
import {SensorStream} from '@/model/connection/SensorStream';
import type {SerialBus} from '@/model/connection/serialTypes';
import type {ProfileId} from '@/model/sensor/profiles';
import type {SensorMode} from '@/model/sensor/sensorTypes';
import type {SettingsStore} from '@/model/settings/settingsTypes';
import type {Clock} from '@/model/time/clock';

const DROPOUT_MEMORY_MS = 5 * 60_000;
/** Long enough to try every baud rate on one adapter. */
const TWIN_TRIAL_MS = 8000;

export type Dropout = {at: number; screenOff: boolean};

type LinkParts = {
  bus: SerialBus;
  clock: Clock;
  settings: SettingsStore;
  isVisible: () => boolean;
  /** Runs whatever has fallen due before new input is taken, and gives the time. */
  pulse: () => number;
};

/** The connection to the sensor. Once asked for, it is pursued until the operator disconnects. */
export class SensorLink {
  readonly events = new EventEmitter<LinkEvents>();
  readonly keeper: PortKeeper;
  stream: SensorStream | undefined;

  private dropouts: Dropout[] = [];
  private dedication: Pick<LinkChoice, 'profileId' | 'mode'> | undefined;

  constructor(private readonly parts: LinkParts) {
    this.keeper = new PortKeeper(parts, {
      opened: () => this.stream?.opened(parts.clock.monotonic()),
      bytes: bytes => {
        const now = parts.pulse();
        // That tick may have closed the port, to try another rate.
        if (this.keeper.isOpen) this.stream?.received(bytes, now);
      },
      closed: () => this.stream?.closed(),
      lost: (event, detail) => {
        const at = parts.pulse();
        const screenOff = !parts.isVisible();
        this.dropouts = [...this.recentDropouts(at), {at, screenOff}];
        this.stream?.lost();
        this.events.emit('fault', {event, detail});
      },
    });
  }

  get state(): LinkState {
    const {stream} = this;
    const {attachment} = this.keeper;
    if (!stream || !attachment) return 'disconnected';
    if (stream.streaming) return 'streaming';
    if (attachment.failure || attachment.permission.state === 'refused') {
      return 'error';
    }
    return stream.lastRecordAt > attachment.since ? 'stale' : 'connecting';
  }

  get lastDropout() {
    return this.dropouts[this.dropouts.length - 1];
  }

  recentDropouts(now: number) {
    return this.dropouts.filter(({at}) => now - at < DROPOUT_MEMORY_MS);
  }

  connect(choice: LinkChoice) {
    this.disconnect();
    const {keeper, events, parts} = this;
    this.stream = new SensorStream(
      {...choice, ...this.dedication},
      {keeper, events, settings: parts.settings},
    );
    keeper.keep(choice.device, choice.port);
  }

  /** Until `free`, only this profile is decoded, so that no other's values can land in a job's columns. */
  dedicateTo(profileId: ProfileId, mode: SensorMode) {
    this.dedication = {profileId, mode};
    const choice = this.stream?.choice;
    if (choice?.profileId === profileId) choice.mode = mode;
    else this.disconnect();
  }

  free() {
    this.dedication = undefined;
  }

  /** Asks for permission again, and opens without waiting out a back-off. */
  retry() {
    const device = this.keeper.attachment?.device;
    if (this.stream && device) this.keeper.keep(device, this.stream.port);
  }

  disconnect() {
    this.keeper.release();
    this.stream = undefined;
    this.dropouts = [];
  }

  tick(now: number) {
    const {keeper, stream} = this;
    stream?.tick(now);
    const since = keeper.attachment?.since ?? now;
    if (keeper.isOpen && !stream?.streaming && now - since > TWIN_TRIAL_MS) {
      keeper.tryTwin();
    }
    keeper.tick(now);
  }
}
