import type {Logger} from '@/model/logger/Logger';
import {accuracyProblem} from '@/model/position/fixQuality';
import type {LocationAccess} from '@/model/position/positionTypes';

/** Room for a full day at the fastest settings, and for its export. */
const LOW_SPACE_BYTES = 500_000_000;

export type StartWarning = 'poor_fix' | 'battery_optimised' | 'low_space';

export type StartCheck = {
  obstacle?: Exclude<LocationAccess, 'granted'> | 'no_sensor';
  warnings: StartWarning[];
};

/** What stops Start, or else what the operator should know before driving off. */
export const checkStart = async (
  {recorder, position, link, parts}: Logger,
  jobId: string,
): Promise<StartCheck> => {
  const {job} = await recorder.admit(jobId);

  const access = await position.check(true);
  if (access !== 'granted') return {obstacle: access, warnings: []};

  const linked = link.state === 'connecting' || link.state === 'streaming';
  if (!linked || link.stream?.choice.profileId !== job.sensorProfileId) {
    return {obstacle: 'no_sensor', warnings: []};
  }

  const warnings: StartWarning[] = [];
  const fix = position.freshFix(parts.clock.monotonic());
  if (fix && accuracyProblem(fix, parts.settings.current.minAccuracyM)) {
    warnings.push('poor_fix');
  }
  if (await parts.supply.isOptimised()) warnings.push('battery_optimised');
  if (parts.freeBytes() < LOW_SPACE_BYTES) warnings.push('low_space');
  return {warnings};
};
