import {captureLine} from '@/model/export/captureJsonl';
import {PROFILES, type ProfileId} from '@/model/sensor/profiles';
import {fixAt} from '@/simulator/syntheticField';
import {SYNTHETIC_SENSORS} from '@/simulator/syntheticSensor';

/** A faultless drive over the synthetic field, with a fix a second, as a capture. */
export const syntheticCapture = (
  profile: ProfileId,
  durationMs: number,
  intervalMs: number,
) => {
  const {periodMs, bytesAt} = SYNTHETIC_SENSORS[profile];
  const header = {
    capture: 1,
    start: '2026-03-16T00:00:00.000Z',
    profile,
    mode: profile === 'em38' ? 'vertical' : 'na',
    baud: PROFILES[profile].bauds[0],
    intervalMs,
  };
  const lines = [JSON.stringify(header) + '\n'];
  for (let t = 0; t < durationMs; t += periodMs) {
    if (t % 1000 === 0) lines.push(captureLine({t, fix: fixAt(t)}));
    lines.push(captureLine({t, bytes: bytesAt(t)}));
  }
  return lines.join('');
};
