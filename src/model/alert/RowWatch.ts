import type {Alerts} from '@/model/alert/Alerts';
import type {InvalidReason} from '@/model/recording/readingTypes';
import type {Session} from '@/model/recording/Session';
import type {SensorRecord} from '@/model/sensor/sensorTypes';
import {RecentShare} from '@/model/time/RecentShare';
import {Streak} from '@/model/time/Streak';

const NO_POINT_MS = 10_000;
const REJECTED_WINDOW_S = 60;
export const REJECTED_SHARE = 0.2;
/** A share of the first few seconds' rows means little. */
const SETTLING_MS = 15_000;
const MODE_MISMATCH_MS = 3000;

/** Makes sure that nobody learns at export that a survey is unusable. */
export class RowWatch {
  readonly rejected = new RecentShare(REJECTED_WINDOW_S);
  /** Why the newest row is invalid. */
  lastReason: InvalidReason | null = null;

  private invalidSince: number | undefined;
  private readonly settledAt: number;
  private readonly wrongMode = new Streak();
  private wrongModeNoted = false;
  private writeFailureNoted = false;

  constructor(
    private readonly session: Session,
    private readonly alerts: Alerts,
  ) {
    this.settledAt = session.now + SETTLING_MS;
    session.events.on('row', reason => this.row(reason));
  }

  get lacksPoints() {
    const {now} = this.session;
    return now - (this.invalidSince ?? now) >= NO_POINT_MS;
  }

  record({at, mode}: SensorRecord) {
    const expected = this.session.job.mode;
    const differs =
      mode !== undefined && expected !== 'na' && mode !== expected;
    const lasting = this.wrongMode.observe(at, differs) >= MODE_MISMATCH_MS;
    if (mode && lasting) {
      this.alerts.notice(at, 'mode_mismatch', {mode, expected});
      if (!this.wrongModeNoted) {
        this.session.note({event: 'mode_mismatch', detail: mode});
      }
    }
    this.wrongModeNoted = lasting;
  }

  tick() {
    const {session} = this;
    if (session.phase !== 'logging') this.invalidSince = undefined;

    const {error} = session.log.queue;
    if (error !== undefined && !this.writeFailureNoted) {
      session.note({event: 'write_failed', detail: error});
    }
    this.writeFailureNoted = error !== undefined;
  }

  private row(reason: InvalidReason | null) {
    const {now} = this.session;
    this.lastReason = reason;
    this.invalidSince = reason ? (this.invalidSince ?? now) : undefined;
    // Damage has its own notice, and makes rows between the ticks.
    if (reason === 'damaged') return;

    this.rejected.add(now, reason !== null);
    if (!reason || now < this.settledAt) return;
    const {share} = this.rejected.read(now);
    if (share > REJECTED_SHARE) {
      this.alerts.notice(now, 'many_rejected', {
        percent: Math.round(100 * share),
      });
    }
  }
}
