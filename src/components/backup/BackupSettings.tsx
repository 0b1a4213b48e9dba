import {useTranslation} from 'react-i18next';

import {AccountView} from '@/components/backup/AccountView';
import {SignInForm} from '@/components/backup/SignInForm';
import {SyncTag} from '@/components/backup/SyncTag';
import {Panel} from '@/components/layout/Panel';
import {overallState} from '@/model/sync/syncState';
import {useAppSelector} from '@/store/hooks';

export const BackupSettings = () => {
  const {t} = useTranslation();
  const signedIn = useAppSelector(({backup}) => backup.signedIn);
  const state = useAppSelector(({catalogue}) =>
    overallState([...catalogue.fields, ...catalogue.jobs]),
  );
  return (
    <Panel title={t('backup.title')} corner={<SyncTag state={state} />}>
      {signedIn ? <AccountView /> : <SignInForm />}
    </Panel>
  );
};
