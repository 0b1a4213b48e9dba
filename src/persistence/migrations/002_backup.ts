/**
 * Readings never change and are sent in order, so `sentSeq` and the few that
 * were refused tell the sync state of them all, with no column to write per row.
 * `accountLink` has one row, from the first sign-in until cloud data is deleted.
 */
export const BACKUP = `
ALTER TABLE fields ADD COLUMN refusal TEXT;
ALTER TABLE samples ADD COLUMN refusal TEXT;
ALTER TABLE jobs ADD COLUMN refusal TEXT;
ALTER TABLE jobs ADD COLUMN sentSeq INTEGER NOT NULL DEFAULT 0;
CREATE INDEX samplesByState ON samples (syncState, jobId);

CREATE TABLE refusedReadings (
  jobKey INTEGER NOT NULL REFERENCES jobs (key) ON DELETE CASCADE,
  reason TEXT NOT NULL,
  firstSeq INTEGER NOT NULL,
  count INTEGER NOT NULL,
  PRIMARY KEY (jobKey, reason)
) STRICT, WITHOUT ROWID;

CREATE TABLE tombstones (
  type TEXT NOT NULL,
  id TEXT NOT NULL,
  deletedAt INTEGER NOT NULL,
  PRIMARY KEY (type, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE accountLink (
  userId TEXT NOT NULL,
  tablet TEXT NOT NULL,
  calls INTEGER NOT NULL DEFAULT 0,
  cursor TEXT NOT NULL DEFAULT '',
  more INTEGER NOT NULL DEFAULT 0
) STRICT;
`;
