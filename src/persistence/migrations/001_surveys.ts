/**
 * Times are epoch milliseconds. The large tables refer to a job by its small
 * `key`, which is never reused, and have no foreign key, so that a deleted
 * job's rows can be purged a little at a time while another job is logging.
 */
export const SURVEYS = `
CREATE TABLE fields (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  farm TEXT,
  notes TEXT,
  placeLabel TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  syncState TEXT NOT NULL
) STRICT;

CREATE TABLE jobs (
  key INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  fieldId TEXT NOT NULL REFERENCES fields (id),
  name TEXT NOT NULL,
  operator TEXT,
  sensorProfileId TEXT NOT NULL,
  mode TEXT NOT NULL,
  heightM REAL NOT NULL,
  intervalMs INTEGER NOT NULL,
  notes TEXT,
  status TEXT NOT NULL,
  startedAt INTEGER,
  endedAt INTEGER,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  syncState TEXT NOT NULL
) STRICT;
CREATE INDEX jobsByField ON jobs (fieldId);

CREATE TABLE samples (
  id TEXT PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  sampleId TEXT NOT NULL,
  sampleKey TEXT NOT NULL,
  time INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  accuracyM REAL,
  depthFromCm INTEGER,
  depthToCm INTEGER,
  notes TEXT,
  updatedAt INTEGER NOT NULL,
  syncState TEXT NOT NULL
) STRICT;
CREATE INDEX samplesByJob ON samples (jobId, sampleKey);

CREATE TABLE readings (
  jobKey INTEGER NOT NULL,
  seq INTEGER NOT NULL,
  time INTEGER NOT NULL,
  lat REAL,
  lon REAL,
  altM REAL,
  accuracyM REAL,
  fixSource TEXT,
  columnValues TEXT NOT NULL,
  rawLine TEXT NOT NULL,
  invalidReason TEXT,
  PRIMARY KEY (jobKey, seq)
) STRICT, WITHOUT ROWID;

CREATE TABLE readingCounts (
  jobKey INTEGER NOT NULL REFERENCES jobs (key) ON DELETE CASCADE,
  outcome TEXT NOT NULL,
  count INTEGER NOT NULL,
  PRIMARY KEY (jobKey, outcome)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER countReading AFTER INSERT ON readings BEGIN
  INSERT INTO readingCounts VALUES (NEW.jobKey, coalesce(NEW.invalidReason, 'valid'), 1)
  ON CONFLICT DO UPDATE SET count = count + 1;
END;

CREATE TABLE recordings (
  jobKey INTEGER PRIMARY KEY REFERENCES jobs (key) ON DELETE CASCADE,
  checkpoint TEXT NOT NULL
) STRICT;

CREATE TABLE journal (
  jobKey INTEGER NOT NULL,
  block INTEGER NOT NULL,
  entries BLOB NOT NULL,
  PRIMARY KEY (jobKey, block)
) STRICT, WITHOUT ROWID;

CREATE TABLE events (
  jobKey INTEGER NOT NULL REFERENCES jobs (key) ON DELETE CASCADE,
  block INTEGER NOT NULL,
  events TEXT NOT NULL,
  PRIMARY KEY (jobKey, block)
) STRICT, WITHOUT ROWID;

CREATE TABLE purges (jobKey INTEGER PRIMARY KEY) STRICT;
`;
