import {useTranslation} from 'react-i18next';

import {Prompt} from '@/components/dialogs/Prompt';
import {useAction} from '@/hooks/useAction';
import {useCore} from '@/store/hooks';

type Props = {email: string; onClose: () => void};

/** Success signs out, which takes this away with the rest of the account's view. */
export const DeleteCloudPrompt = ({email, onClose}: Props) => {
  const {t} = useTranslation();
  const {backup} = useCore();
  const {run, busy, error} = useAction(() => backup.deleteCloudData());
  return (
    <Prompt
      title={t('backup.delete.title')}
      text={t('backup.delete.text', {email})}
      error={error}
      actions={[
        {kind: 'danger', label: t('common.delete'), busy, onPress: run},
      ]}
      onClose={onClose}
    />
  );
};
