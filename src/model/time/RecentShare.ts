/** Counts outcomes, and how many were bad, over the last few seconds in constant memory. */
export class RecentShare {
  private seconds: {second: number; total: number; bad: number}[] = [];

  constructor(private readonly windowS: number) {}

  add(now: number, bad: boolean) {
    const second = Math.floor(now / 1000);
    let current = this.seconds[this.seconds.length - 1];
    if (current?.second !== second) {
      current = {second, total: 0, bad: 0};
      if (this.seconds.push(current) > this.windowS) this.seconds.shift();
    }
    current.total++;
    if (bad) current.bad++;
  }

  read(now: number) {
    const oldest = Math.floor(now / 1000) - this.windowS;
    let total = 0;
    let bad = 0;
    for (const counts of this.seconds) {
      if (counts.second <= oldest) continue;
      total += counts.total;
      bad += counts.bad;
    }
    return {total, share: total && bad / total};
  }
}
