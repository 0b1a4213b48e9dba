import {DualemDecoder} from '@/model/sensor/dualem/DualemDecoder';
import {Em38Decoder} from '@/model/sensor/em38/Em38Decoder';
import type {
  Decoder,
  DecoderOptions,
  FrameSink,
} from '@/model/sensor/sensorTypes';

export const createDecoder = (
  options: DecoderOptions,
  sink: FrameSink,
): Decoder => {
  switch (options.profileId) {
    case 'em38':
      return new Em38Decoder(options, sink);
    case 'dualem1s':
      return new DualemDecoder(sink);
  }
};
