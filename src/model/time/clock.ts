export type Clock = {
  /** Whole milliseconds that never step. Every age is measured on this. */
  monotonic(): number;
  /** Epoch milliseconds, which the user or the network may step. */
  wall(): number;
  /** Resolves with the screen off too, when JS timers may not fire. */
  delay(ms: number): Promise<void>;
};
