import ceil from 'lodash/ceil';

import type {SampleDraft, SamplePlace} from '@/model/sample/sampleTypes';
import {i18n} from '@/translations';
import {formatDateTime} from '@/translations/format';

export const describePlace = ({time, lat, lon, accuracyM}: SamplePlace) =>
  [
    formatDateTime(time),
    `${lat.toFixed(6)}, ${lon.toFixed(6)}`,
    accuracyM === null
      ? i18n.t('logging.accuracyUnreported')
      : i18n.t('logging.accuracy', {metres: ceil(accuracyM, 2)}),
  ].join(' · ');

export const describeDepth = ({
  depthFromCm: from,
  depthToCm: to,
}: SampleDraft) => {
  if (from === null)
    return to === null ? null : i18n.t('samples.depth.to', {to});
  return to === null
    ? i18n.t('samples.depth.from', {from})
    : i18n.t('samples.depth.both', {from, to});
};
