import {linkStatus, signalStatus} from '@/model/connection/linkStatus';
import type {Logger} from '@/model/logger/Logger';
import {fixProblem} from '@/model/position/fixQuality';

/** The states, counts and latest values that the screens show. Readings stay in SQLite. */
export const liveStatus = (logger: Logger) => {
  const {link, position, power, recorder, alerts, lookout, parts} = logger;
  const {session} = recorder;
  const rows = lookout.watches?.rows;
  const now = parts.clock.monotonic();
  const fix = position.freshFix(now);

  return {
    link: linkStatus(link, power, now),
    signal: signalStatus(link, now),
    position: {
      access: position.access,
      /** Undefined once it is too old to use. */
      fix,
      problem: fixProblem(
        position.latest,
        now,
        parts.settings.current.minAccuracyM,
      ),
      speedMps: fix && position.speedMps,
    },
    power: {battery: power.battery, minutesLeft: power.minutesLeft},
    session: session && {
      jobId: session.job.id,
      phase: session.phase,
      readingCount: session.log.checkpoint.lastSeq,
      pointCount: session.pointCount,
      savedSeq: session.log.savedSeq,
      writeError: session.log.queue.error,
      rejectedShare: rows?.rejected.read(now).share ?? 0,
      lastInvalidReason: rows?.lastReason ?? null,
    },
    alarms: alerts.alarms,
    notices: alerts.notices,
  };
};

export type LiveStatus = ReturnType<typeof liveStatus>;
