import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {ActionButton} from '@/components/buttons/ActionButton';
import {Panel} from '@/components/layout/Panel';
import {ErrorMessage} from '@/components/messages/ErrorMessage';
import {useAction} from '@/hooks/useAction';
import {useStored} from '@/hooks/useStored';
import {useCore} from '@/store/hooks';

export const DamagedList = () => {
  const {t} = useTranslation();
  const {list, share} = useCore().damagedDatabases;
  const {value: names = [], error} = useStored(
    useCallback(async () => list(), [list]),
  );
  const sharing = useAction(share);

  if (names.length === 0) return <ErrorMessage error={error} />;
  return (
    <Panel title={t('settings.damaged')}>
      <Text variant="bodyLarge">{t('settings.damagedHelp')}</Text>
      {names.map(name => (
        <ActionButton
          key={name}
          icon="share-variant"
          label={name}
          busy={sharing.busy}
          onPress={() => sharing.run(name)}
        />
      ))}
      <ErrorMessage error={sharing.error} />
    </Panel>
  );
};
