import {useTranslation} from 'react-i18next';

import {Prompt} from '@/components/dialogs/Prompt';
import {useAction} from '@/hooks/useAction';
import type {LocationAccess} from '@/model/position/positionTypes';
import {useCore} from '@/store/hooks';

type Props = {access: Exclude<LocationAccess, 'granted'>; onClose: () => void};

export const LocationPrompt = ({access, onClose}: Props) => {
  const {t} = useTranslation();
  const {openPermissions, openLocation} = useCore().systemSettings;
  const opening = useAction(async () => {
    await (access === 'denied' || access === 'approximate'
      ? openPermissions()
      : openLocation());
    onClose();
  });

  return (
    <Prompt
      title={t(`logging.location.${access}.cause`)}
      text={t(`logging.location.${access}.next`)}
      error={opening.error}
      actions={[
        {kind: 'main', label: t('logging.openSettings'), onPress: opening.run},
      ]}
      onClose={onClose}
    />
  );
};
