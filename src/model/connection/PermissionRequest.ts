export type PermissionState = 'unknown' | 'asked' | 'refused' | 'granted';

const UNANSWERED_MS = 20_000;

/**
 * USB permission for one attachment. It is asked for once, since each request
 * stacks another dialog. Android never reports the answer, so a refusal is
 * inferred when the dialog has come and gone without a grant.
 */
export class PermissionRequest {
  state: PermissionState = 'unknown';
  private dialogSeen = false;

  constructor(private readonly askAt: number) {}

  /** `appInFront` must have been read before `granted`. Returns true when it is time to ask. */
  observe(now: number, appInFront: boolean, granted: boolean) {
    if (granted) {
      this.state = 'granted';
    } else if (this.state === 'asked') {
      const answered = this.dialogSeen && appInFront;
      if (answered || now - this.askAt > UNANSWERED_MS) this.state = 'refused';
      this.dialogSeen ||= !appInFront;
    } else if (this.state !== 'refused' && now >= this.askAt) {
      this.state = 'asked';
      return true;
    }
    return false;
  }
}
