import {concatBytes} from '@noble/hashes/utils';

import type {ProfileId} from '@/model/sensor/profiles';
import type {SensorMode} from '@/model/sensor/sensorTypes';
import {conductivityAt} from '@/simulator/syntheticField';
import {dualemAux, dualemReading, mk2Record} from '@/simulator/wire';

type SyntheticSensor = {
  periodMs: number;
  bytesAt(ms: number, mode?: SensorMode): Uint8Array;
};

/** Each instrument, towed over the synthetic field. */
export const SYNTHETIC_SENSORS: Record<ProfileId, SyntheticSensor> = {
  em38: {
    periodMs: 50,
    bytesAt: (ms, mode) => {
      const cond = conductivityAt(ms);
      return mk2Record({
        cond,
        inphase: cond / 90,
        cond05: 0.7 * cond,
        inphase05: cond / 300,
        tempC: 24.5,
        tempC05: 24.1,
        mode: mode === 'horizontal' ? mode : 'vertical',
      });
    },
  },
  dualem1s: {
    periodMs: 100,
    bytesAt: ms => {
      const hcp = conductivityAt(ms);
      return concatBytes(
        dualemReading({
          hcp,
          hcpInphase: hcp / 70,
          prp: 0.6 * hcp,
          prpInphase: 1.4,
        }),
        dualemAux({
          volts: 12.6,
          tempC: 23.5,
          pitch: Math.sin(ms / 900),
          roll: 2 * Math.cos(ms / 1300),
        }),
      );
    },
  },
};
