import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Choice} from '@/components/forms/Choice';
import {WrapRow} from '@/components/layout/WrapRow';
import {PARITIES, type PortSettings} from '@/model/connection/serialTypes';
import {space} from '@/theme';

const BAUDS = [2400, 4800, 9600, 19200, 38400, 57600, 115200];

type Props = {port: PortSettings; onChange: (port: PortSettings) => void};

export const PortInputs = ({port, onChange}: Props) => {
  const {t} = useTranslation();
  const setting = <Name extends keyof PortSettings>(name: Name) => ({
    label: t(`connect.${name as keyof PortSettings}`),
    value: port[name],
    onChange: (value: PortSettings[Name]) => onChange({...port, [name]: value}),
  });

  return (
    <WrapRow style={styles.inputs}>
      <Choice {...setting('baud')} options={BAUDS} />
      <Choice {...setting('dataBits')} options={[7, 8]} />
      <Choice {...setting('stopBits')} options={[1, 2]} />
      <Choice
        {...setting('parity')}
        options={PARITIES}
        nameOf={parity => t(`connect.parities.${parity}`)}
      />
    </WrapRow>
  );
};

const styles = StyleSheet.create({inputs: {columnGap: space.l, rowGap: 12}});
