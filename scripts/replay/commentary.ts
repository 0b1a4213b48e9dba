import difference from 'lodash/difference';

import {linkStatus} from '@/model/connection/linkStatus';
import type {Core} from '@/model/core';
import {tablet} from '@/simulator/tablet';
import {i18n} from '@/translations';
import {describeDiagnosis} from '@/translations/describeDiagnosis';

const LOOK_MS = 250;

/** Prints what the operator would be told, as each message appears. */
export const startCommentary = (currentCore: () => Core) => {
  let shown: string[] = [];
  tablet.clock.every(LOOK_MS, now => {
    const {alerts, link, power, recorder} = currentCore().logger;
    const messages = [
      ...alerts.alarms.map(kind => `Alarm: ${i18n.t(`alerts.alarm.${kind}`)}`),
      ...alerts.notices.map(
        ({kind, details}) =>
          `Notice: ${i18n.t(`alerts.notice.${kind}`, details)}`,
      ),
      describeDiagnosis(linkStatus(link, power, now)) ?? [],
      recorder.session?.phase === 'awaiting_resume'
        ? i18n.t('logging.sensorBack')
        : [],
    ].flat();
    for (const message of difference(messages, shown)) {
      console.log(`${(now / 1000).toFixed(1).padStart(8)} s  ${message}`);
    }
    shown = messages;
  });
};
