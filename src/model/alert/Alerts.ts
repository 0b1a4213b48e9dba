import type {
  AlarmKind,
  Notice,
  NoticeKind,
  Signaller,
  Tone,
} from '@/model/alert/alertTypes';
import type {SettingsStore} from '@/model/settings/settingsTypes';

const REPEAT_MS = {alarm: 2000, prompt: 10_000};
const NOTICE_MS = 5 * 60_000;

/** Gets the attention of a driver who is looking at the ground. */
export class Alerts {
  alarms: AlarmKind[] = [];
  notices: Notice[] = [];

  private raisedAt: Partial<Record<NoticeKind, number>> = {};
  private repeating: {tone: Tone; againAt: number} | undefined;

  constructor(
    private readonly signaller: Signaller,
    private readonly settings: SettingsStore,
  ) {}

  signal(tone: Tone) {
    if (this.settings.current.sound) this.signaller.play(tone);
    this.signaller.vibrate(tone);
  }

  /** Ignored if one of its kind was raised in the last five minutes. */
  notice(at: number, kind: NoticeKind, details: Notice['details'] = {}) {
    if (at - (this.raisedAt[kind] ?? -Infinity) < NOTICE_MS) return;
    this.raisedAt[kind] = at;
    this.dismiss(kind);
    this.notices = [...this.notices, {kind, details, at}];
    this.signal('notice');
  }

  dismiss(kind: NoticeKind) {
    this.notices = this.notices.filter(notice => notice.kind !== kind);
  }

  /** One job's notices must neither linger over the next nor silence its own. */
  forgetNotices() {
    this.notices = [];
    this.raisedAt = {};
  }

  tick(now: number, alarms: AlarmKind[], awaitingResume: boolean) {
    this.alarms = alarms;
    const oldest = this.notices[0];
    if (oldest && now - oldest.at >= NOTICE_MS) this.dismiss(oldest.kind);

    const tone = alarms.length > 0 ? 'alarm' : awaitingResume && 'prompt';
    if (!tone) {
      this.repeating = undefined;
    } else if (tone !== this.repeating?.tone || now >= this.repeating.againAt) {
      this.repeating = {tone, againAt: now + REPEAT_MS[tone]};
      this.signal(tone);
    }
  }
}
