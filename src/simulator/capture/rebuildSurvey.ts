import {hexToBytes} from '@noble/hashes/utils';

import type {Core} from '@/model/core';
import {LIMITS} from '@/model/limits';
import {HEARTBEAT_MS} from '@/model/logger/Logger';
import {haltsReadings} from '@/model/recording/eventTypes';
import {JournalReader} from '@/model/recording/JournalReader';
import {Sampler} from '@/model/recording/Sampler';
import {firstCheckpoint, SurveyLog} from '@/model/recording/SurveyLog';
import {CATCH_UP_MS} from '@/model/time/holdUp';
import type {
  CaptureHeader,
  ReceivedEvent,
} from '@/simulator/capture/captureTypes';

/**
 * An exported capture already holds what the link made of the cable. So its
 * events go into the journal unchanged, and only the rows are taken afresh.
 */
export const rebuildSurvey = async (
  core: Core,
  jobId: string,
  header: CaptureHeader,
  events: ReceivedEvent[],
) => {
  const log = new SurveyLog(
    core.logger.parts.recordings,
    jobId,
    firstCheckpoint(header.start),
  );
  const sampler = new Sampler(header.profile, header, log.addRow);
  let now = 0;
  let logging = false;

  const reader = new JournalReader(
    {
      profileId: header.profile,
      mode: () => header.mode,
      factors: () => sampler.rules.factors ?? {},
    },
    {
      record: record => logging && sampler.record(record),
      damage: frame => logging && sampler.damage(frame, now),
    },
  );
  const nextBeat = () => now - (now % HEARTBEAT_MS) + HEARTBEAT_MS;
  const tick = (time: number) => {
    now = time;
    if (!logging) return;
    reader.idle(now);
    sampler.tick(now);
  };

  for (const event of events) {
    const entry =
      'bytes' in event ? {t: event.t, bytes: hexToBytes(event.bytes)} : event;
    const {t} = entry;
    const kind = 'event' in entry ? entry.event : undefined;
    if (kind === 'held_up') sampler.restartAt(t + CATCH_UP_MS);

    // No tick finds a record after a whole interval without one.
    const busyUntil = Math.min(t, now + LIMITS.intervalMs.max);
    while (nextBeat() < busyUntil) tick(nextBeat());
    tick(t);

    if (kind === 'start' || kind === 'resume') {
      logging = true;
      sampler.restartAt(t);
    }
    log.append(entry);
    reader.read(entry);
    if ('fix' in entry)
      sampler.fix = {fix: entry.fix, at: t - (entry.ageMs ?? 0)};
    if ('settings' in entry) sampler.rules = entry.settings;
    if (kind === 'recovered') sampler.fix = undefined;
    if (kind && haltsReadings(kind)) logging = false;

    tick(t);
    log.tick(t);
    await log.queue.drain();
  }

  Object.assign(log.checkpoint, {
    status: 'closed',
    exit: 'clean',
    endedAt: log.wallTimeAt(now),
  });
  await log.flush();
};
