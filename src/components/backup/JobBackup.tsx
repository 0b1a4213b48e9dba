import {useTranslation} from 'react-i18next';

import {BackUpControl} from '@/components/backup/BackUpControl';
import {SharedSampleIds} from '@/components/backup/SharedSampleIds';
import {SyncTag} from '@/components/backup/SyncTag';
import {Panel} from '@/components/layout/Panel';
import {Message} from '@/components/messages/Message';
import type {JobSummary} from '@/model/job/jobTypes';

export const JobBackup = ({job}: {job: JobSummary}) => {
  const {t} = useTranslation();
  return (
    <Panel title={t('backup.title')} corner={<SyncTag state={job.syncState} />}>
      {job.syncState === 'errored' && (
        <Message mood="warning" title={t('backup.refused.seeSettings')} />
      )}
      {job.sampleCount > 1 && <SharedSampleIds jobId={job.id} />}
      <BackUpControl />
    </Panel>
  );
};
