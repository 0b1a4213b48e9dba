/**
 * Tells scans apart in a text box that cannot be relied on to empty. Android
 * drops a request to clear it once another key has arrived, so the box may still
 * begin with scans that were already taken.
 */
export class ScanSplitter {
  private text = '';
  private taken = '';

  /** What has been typed since the last scan was taken. */
  get pending() {
    return this.text.slice(this.taken.length);
  }

  changed(text: string) {
    const grew = text.length > this.taken.length && text.startsWith(this.taken);
    if (!grew) this.taken = '';
    this.text = text;
  }

  /** Without this, `S-10` arriving in one piece after `S-1` would pass for `0`. */
  emptied() {
    this.text = this.pending;
    this.taken = '';
  }

  /** Gives each scan once, so a doubled Enter gets an empty one. */
  take(text = this.text) {
    if (text !== this.text) this.changed(text);
    const scan = this.pending;
    this.taken = text;
    return scan;
  }
}
