import {columnLabel} from '@/components/sensor/columnLabel';
import type {Column} from '@/model/sensor/profiles';
import {i18n} from '@/translations';

export const channelTitle = ({name, unit}: Column) =>
  i18n.t('map.channel', {name: columnLabel(name), unit});
