import sortBy from 'lodash/sortBy';

import {
  CONDUCTIVITY_UNIT,
  PROFILES,
  type ProfileId,
} from '@/model/sensor/profiles';
import type {SensorMode} from '@/model/sensor/sensorTypes';

/**
 * The map shows the first of these that has values. A horizontal job tries its
 * own mode early, or a few upright readings would hide the whole survey.
 */
export const colourChannels = (
  profileId: ProfileId,
  mode: SensorMode,
  wanted: string,
) =>
  sortBy(
    PROFILES[profileId].channels
      .map((channel, column) => ({...channel, column}))
      .filter(({name, unit}) => name === wanted || unit === CONDUCTIVITY_UNIT),
    ({name}) => name !== wanted,
    ({name}) => mode === 'horizontal' && name !== 'condHoriz',
  );

export type Channel = ReturnType<typeof colourChannels>[number];
