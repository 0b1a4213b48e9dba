import type {PortSettings} from '@/model/connection/serialTypes';
import {PROFILES, type ProfileId} from '@/model/sensor/profiles';
import type {Settings} from '@/model/settings/settingsTypes';

export const portSettingsFor = (
  profileId: ProfileId,
  remembered: Settings['ports'],
): PortSettings =>
  remembered[profileId] ?? {
    baud: PROFILES[profileId].bauds[0],
    dataBits: 8,
    parity: 'none',
    stopBits: 1,
  };
