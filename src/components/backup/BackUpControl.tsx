import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {ActionButton} from '@/components/buttons/ActionButton';
import {ErrorMessage} from '@/components/messages/ErrorMessage';
import {Message} from '@/components/messages/Message';
import {useAction} from '@/hooks/useAction';
import {useStored} from '@/hooks/useStored';
import {useAppSelector, useCore} from '@/store/hooks';

const Activity = () => {
  const {t} = useTranslation();
  const {offline, progress, error} = useAppSelector(state => state.backup);
  if (offline) return <Message mood="idle" title={t('backup.offline')} />;
  if (progress) {
    const figures = {count: 0, total: 0, ...progress};
    return (
      <Message
        mood="idle"
        title={t(`backup.progress.${progress.step}`, figures)}
      />
    );
  }
  if (!error) return null;
  return <Message mood="warning" title={error} text={t('backup.willRetry')} />;
};

/** The "Back up" button, over what backup is doing or why it cannot. */
export const BackUpControl = () => {
  const {t} = useTranslation();
  const {backup} = useCore();
  const signedIn = useAppSelector(state => state.backup.signedIn);
  const inSession = useAppSelector(({live}) => live.session !== undefined);
  const backingUp = useAction(() => backup.backUpNow());
  const {value: restoring} = useStored(backup.isRestoring);
  const hint = signedIn
    ? inSession && t('backup.whileLogging')
    : t('backup.signInFirst');

  return (
    <>
      {restoring && <Message mood="warning" title={t('backup.restoring')} />}
      {hint && <Text variant="bodyLarge">{hint}</Text>}
      <ActionButton
        icon="cloud-upload"
        label={t('backup.backUp')}
        disabled={!signedIn}
        busy={backingUp.busy}
        onPress={backingUp.run}
      />
      <Activity />
      <ErrorMessage error={backingUp.error} />
    </>
  );
};
