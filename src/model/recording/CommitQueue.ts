import type {Batch} from '@/model/recording/recordingTypes';
import {messageOf} from '@/model/refusal';

const RETRY_MS = 1000;
const BATCHES_PER_WRITE = 100;
/** About ten seconds: a write that hangs is as bad as one that fails. */
const STUCK_BATCHES = 40;

/** An estimate of memory that holds over an hour at the fastest settings. */
export const QUEUE_LIMIT_BYTES = 32_000_000;
const weightOf = ({journal, readings}: Batch) =>
  journal.length + 400 * (readings.length + 1);

/** Batches on their way to storage, in order. A failed write keeps them and is tried again. */
export class CommitQueue {
  /** Why the last write failed, until one succeeds. */
  error: string | undefined;

  private readonly waiting: Batch[] = [];
  private weight = 0;
  private writing: Promise<void> | undefined;
  private retryAt = -Infinity;

  constructor(private readonly write: (batches: Batch[]) => Promise<void>) {}

  get isFull() {
    return this.weight >= QUEUE_LIMIT_BYTES;
  }

  get isFailing() {
    return this.error !== undefined || this.waiting.length > STUCK_BATCHES;
  }

  add(batch: Batch) {
    this.waiting.push(batch);
    this.weight += weightOf(batch);
  }

  tick(now: number) {
    if (this.writing || this.waiting.length === 0) return;
    if (this.error !== undefined && now < this.retryAt) return;
    this.retryAt = now + RETRY_MS;
    // The failure is in `error`.
    this.drain().catch(() => {});
  }

  /** Resolves when everything added so far is stored, or rejects with the reason why not. */
  async drain() {
    // Not until the queue is empty, which on slow storage it never is.
    const last = this.waiting[this.waiting.length - 1];
    while (last && this.waiting.includes(last)) {
      await (this.writing ??= this.writeOldest().finally(
        () => (this.writing = undefined),
      ));
    }
  }

  private async writeOldest() {
    const batches = this.waiting.slice(0, BATCHES_PER_WRITE);
    try {
      await this.write(batches);
    } catch (error) {
      this.error = messageOf(error);
      throw error;
    }
    this.error = undefined;
    this.waiting.splice(0, batches.length);
    for (const batch of batches) this.weight -= weightOf(batch);
  }
}
