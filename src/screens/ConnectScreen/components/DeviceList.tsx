import {useTranslation} from 'react-i18next';

import keyBy from 'lodash/keyBy';

import {Choice} from '@/components/forms/Choice';
import {Panel} from '@/components/layout/Panel';
import {adapterName, chipOf, usbIdOf} from '@/model/connection/adapters';
import type {UsbDevice} from '@/model/connection/serialTypes';

type Props = {
  devices: UsbDevice[];
  chosen: UsbDevice | undefined;
  onChoose: (deviceId: number) => void;
};

/** With nothing attached, the health bar says what to check. */
export const DeviceList = ({devices, chosen, onChoose}: Props) => {
  const {t} = useTranslation();
  if (devices.length === 0) return null;

  const byId = keyBy(devices, 'deviceId');
  const describe = (device: UsbDevice) =>
    t(
      chipOf(device) === 'unknown'
        ? 'connect.unsupported'
        : 'connect.supported',
      {
        name: adapterName(device) ?? t('connect.otherDevice'),
        usbId: usbIdOf(device),
      },
    );

  return (
    <Panel>
      <Choice
        label={t('connect.adapter')}
        options={devices.map(({deviceId}) => deviceId)}
        nameOf={id => describe(byId[id]!)}
        value={chosen?.deviceId}
        onChange={onChoose}
      />
    </Panel>
  );
};
