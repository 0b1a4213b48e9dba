import {SILENCE_MS} from '@/model/connection/linkTypes';
import type {PermissionState} from '@/model/connection/PermissionRequest';
import type {OpenFailure} from '@/model/connection/serialTypes';

export const REPEATED_DROPOUTS = 3;
const CHARGER_COINCIDENCE_MS = 10_000;

/** Each has a message and a next step under `diagnosis.<cause>`. */
export type LinkCause =
  | 'nothing_attached'
  | 'not_connected'
  | 'charger_took_port'
  | 'lost_while_powered'
  | 'lost_while_locked'
  | 'repeated_dropouts'
  | 'awaiting_permission'
  | 'no_permission'
  | 'no_driver'
  | 'will_not_open'
  | 'no_bytes'
  | 'other_profile'
  | 'no_main_sentence'
  | 'unreadable';

/** Times are how long ago, in milliseconds; Infinity is never. */
export type LinkObservations = {
  streaming: boolean;
  /** A serial adapter is on the bus, whether or not it is the chosen one. */
  adapterListed: boolean;
  /** The chosen adapter, while it is on the bus. */
  attachment?: {
    sinceMs: number;
    permission: PermissionState;
    failure?: OpenFailure['code'];
  };
  lastDropout?: {sinceMs: number; screenOff: boolean};
  recentDropouts: number;
  charging: boolean;
  sinceChargerMs: number;
  sinceBytesMs: number;
  sinceSentenceMs: number;
  sinceRecordMs: number;
  fitsOtherProfile: boolean;
};

const whyAbsent = (seen: LinkObservations): LinkCause => {
  const {lastDropout} = seen;
  if (lastDropout) {
    const apartMs = Math.abs(lastDropout.sinceMs - seen.sinceChargerMs);
    if (seen.charging && apartMs < CHARGER_COINCIDENCE_MS) {
      return 'charger_took_port';
    }
    if (seen.recentDropouts >= REPEATED_DROPOUTS) return 'repeated_dropouts';
  }
  if (seen.adapterListed) return 'not_connected';
  if (lastDropout && seen.charging) return 'lost_while_powered';
  return lastDropout?.screenOff ? 'lost_while_locked' : 'nothing_attached';
};

const whyNoRecords = (seen: LinkObservations): LinkCause => {
  // The rest of a cycle trails its record, so that is no sign of life.
  const isLive = (sinceMs: number) =>
    sinceMs <= SILENCE_MS && sinceMs < seen.sinceRecordMs - 1000;

  if (!isLive(seen.sinceBytesMs)) {
    return seen.recentDropouts >= REPEATED_DROPOUTS
      ? 'repeated_dropouts'
      : 'no_bytes';
  }
  if (seen.fitsOtherProfile) return 'other_profile';
  return isLive(seen.sinceSentenceMs) ? 'no_main_sentence' : 'unreadable';
};

/** The likeliest reason for having no readings; undefined while all is well or it is too soon to say. */
export const diagnose = (seen: LinkObservations): LinkCause | undefined => {
  const {attachment} = seen;
  if (!attachment) return whyAbsent(seen);
  if (seen.streaming) return undefined;
  if (attachment.permission === 'asked') return 'awaiting_permission';
  if (attachment.permission === 'refused') return 'no_permission';
  if (attachment.failure === 'permission_denied') return 'no_permission';
  if (attachment.failure === 'driver_not_found') return 'no_driver';
  if (attachment.failure) return 'will_not_open';

  const waitedMs = Math.min(attachment.sinceMs, seen.sinceRecordMs);
  return waitedMs > SILENCE_MS || seen.fitsOtherProfile
    ? whyNoRecords(seen)
    : undefined;
};
