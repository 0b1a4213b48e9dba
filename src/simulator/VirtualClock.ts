import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import {settle} from '@/simulator/settle';

/** The app's timers die with it; the world's, such as the sensor's, go on. */
type Timer = {at: number; run: () => void; owner: 'app' | 'world'};

/** Time that moves only when told to, and only after pending promises have settled. */
export class VirtualClock {
  now = 0;
  wallAtZero = Date.now();

  private timers: Timer[] = [];

  get wall() {
    return this.wallAtZero + this.now;
  }

  schedule(at: number, run: () => void, owner: Timer['owner'] = 'world') {
    const timer = {at, run, owner};
    this.timers.splice(
      sortedLastIndexBy(this.timers, timer, each => each.at),
      0,
      timer,
    );
  }

  /** Keeps to its own grid: what is overdue runs in a burst, as queued events do. Returns its stop. */
  every(periodMs: number, run: (dueAt: number) => void) {
    let stopped = false;
    const plan = (at: number) =>
      this.schedule(at, () => {
        if (stopped) return;
        plan(at + periodMs);
        run(at);
      });
    plan(this.now + periodMs);
    return () => void (stopped = true);
  }

  delay(ms: number) {
    if (ms <= 0) return settle();
    return new Promise<void>(resolve =>
      this.schedule(this.now + ms, resolve, 'app'),
    );
  }

  async advanceTo(time: number) {
    await settle();
    while (this.timers[0] && this.timers[0].at <= time) {
      const {at, run} = this.timers.shift()!;
      this.now = Math.max(this.now, at);
      run();
      await settle();
    }
    this.now = Math.max(this.now, time);
  }

  advance(ms: number) {
    return this.advanceTo(this.now + ms);
  }

  /** Time passes and nothing runs, as when Android freezes the process. */
  suspend(ms: number) {
    this.now += ms;
  }

  appDied() {
    this.timers = this.timers.filter(({owner}) => owner !== 'app');
  }
}
