import type {FixSource} from '@/model/position/positionTypes';
import type {ColumnValues} from '@/model/sensor/sensorTypes';

/** The last three occur only at full rate, since a tick never picks such a record. */
export const INVALID_REASONS = [
  'no_fix',
  'old_fix',
  'no_accuracy',
  'poor_accuracy',
  'damaged',
  'scale_unconfirmed',
  'mode_change',
  'paused',
  'delayed',
] as const;
export type InvalidReason = (typeof INVALID_REASONS)[number];

export type Reading = {
  /** Counts from 1 within the job and gives the order, which `time` may not. */
  seq: number;
  time: number;
  lat: number | null;
  lon: number | null;
  altM: number | null;
  accuracyM: number | null;
  fixSource: FixSource | null;
  values: ColumnValues;
  rawLine: string;
  /** Null for a valid row, which is called a point. */
  invalidReason: InvalidReason | null;
};

/** A reading as a CSV needs it. Its values are joined already, so stored ones are never parsed. */
export type ReadingCells = [
  seq: number,
  time: number,
  lat: number | null,
  lon: number | null,
  altM: number | null,
  accuracyM: number | null,
  fixSource: FixSource | null,
  values: string,
  invalidReason: InvalidReason | null,
];

export type PlottedPoint = [
  seq: number,
  lat: number,
  lon: number,
  value: number,
];

/** Pages follow `seq`, so each costs the same however long the job is. */
export type ReadingStore = {
  page(jobId: string, afterSeq: number, limit: number): Promise<Reading[]>;
  cells(
    jobId: string,
    afterSeq: number,
    limit: number,
    separator: string,
  ): Promise<ReadingCells[]>;
  /** Newest first. */
  latest(jobId: string, limit: number): Promise<Reading[]>;
  lastSeq(jobId: string): Promise<number>;
  /** The points in `afterSeq < seq <= toSeq` that have a value in the column. */
  points(
    jobId: string,
    column: number,
    afterSeq: number,
    toSeq: number,
  ): Promise<PlottedPoint[]>;
  invalidCounts(jobId: string): Promise<Partial<Record<InvalidReason, number>>>;
};
