/** Measures how long a condition has held without a break. */
export class Streak {
  private since: number | undefined;

  observe(now: number, holds: boolean) {
    this.since = holds ? (this.since ?? now) : undefined;
    return now - (this.since ?? now);
  }
}
