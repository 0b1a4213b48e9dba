import {Alerts} from '@/model/alert/Alerts';
import type {Signaller} from '@/model/alert/alertTypes';
import {Lookout} from '@/model/alert/Lookout';
import {SensorLink} from '@/model/connection/SensorLink';
import type {SerialBus} from '@/model/connection/serialTypes';
import {PositionTracker} from '@/model/position/PositionTracker';
import type {PositionProvider} from '@/model/position/positionTypes';
import {PowerMonitor} from '@/model/power/PowerMonitor';
import type {PowerSupply} from '@/model/power/powerTypes';
import {Recorder, type RecorderParts} from '@/model/recording/Recorder';
import {HOLD_UP_MS} from '@/model/time/holdUp';

/** A dead cable sends no events, so something must tick without them. */
export const HEARTBEAT_MS = 100;

export type LoggerParts = RecorderParts & {
  bus: SerialBus;
  gps: PositionProvider;
  supply: PowerSupply;
  signaller: Signaller;
  isVisible: () => boolean;
  freeBytes: () => number;
};

/**
 * Everything that must go on with the screen off. It lives outside React and
 * uses no JS timer: bytes, fixes and the heartbeat each bring a tick.
 */
export class Logger {
  readonly link: SensorLink;
  readonly position: PositionTracker;
  readonly power: PowerMonitor;
  readonly recorder: Recorder;
  readonly alerts: Alerts;
  readonly lookout: Lookout;

  private lastTickAt: number;

  constructor(readonly parts: LoggerParts) {
    const {pulse} = this;
    this.lastTickAt = parts.clock.monotonic();
    this.link = new SensorLink({...parts, pulse});
    this.position = new PositionTracker(parts.gps, parts.clock, pulse);
    this.power = new PowerMonitor(parts.supply);
    this.recorder = new Recorder(parts, this.link, this.position, pulse);
    this.alerts = new Alerts(parts.signaller, parts.settings);
    this.lookout = new Lookout(this);
  }

  /** Runs whatever has fallen due, and gives the time. */
  pulse = () => {
    const now = this.parts.clock.monotonic();
    this.tick(now);
    return now;
  };

  private tick(now: number) {
    const {session} = this.recorder;
    const waitedMs = now - this.lastTickAt;
    this.lastTickAt = now;

    session?.advance(now);
    if (waitedMs > HOLD_UP_MS) {
      this.link.stream?.excuseSilence(now);
      session?.heldUp(waitedMs);
    }
    this.link.tick(now);
    this.position.tick(now);
    this.power.tick(now);
    this.recorder.tick(now);
    this.lookout.tick(now);
  }
}
