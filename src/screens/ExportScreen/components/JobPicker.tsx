import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {ActionButton} from '@/components/buttons/ActionButton';
import {Prompt} from '@/components/dialogs/Prompt';
import {JobCounts} from '@/components/job/JobCounts';
import {Panel} from '@/components/layout/Panel';
import {MenuRow} from '@/components/menus/MenuRow';
import type {JobSummary} from '@/model/job/jobTypes';
import {useAppSelector} from '@/store/hooks';
import {formatDate} from '@/translations/format';

type Props = {
  job: JobSummary;
  disabled: boolean;
  onChange: (jobId: string) => void;
};

const whereAndWhen = (job: JobSummary) =>
  `${job.fieldName} · ${formatDate(job.startedAt ?? job.createdAt)}`;

export const JobPicker = ({job, disabled, onChange}: Props) => {
  const {t} = useTranslation();
  const jobs = useAppSelector(({catalogue}) => catalogue.jobs);
  const [choosing, setChoosing] = useState(false);
  const label = t('export.changeJob');

  return (
    <Panel
      title={job.name}
      corner={
        <ActionButton
          label={label}
          disabled={disabled}
          onPress={() => setChoosing(true)}
        />
      }>
      <Text variant="bodyLarge">{whereAndWhen(job)}</Text>
      <JobCounts job={job} />
      {choosing && (
        <Prompt title={label} actions={[]} onClose={() => setChoosing(false)}>
          {jobs.map(option => (
            <MenuRow
              key={option.id}
              icon={option.id === job.id ? 'radiobox-marked' : 'radiobox-blank'}
              label={option.name}
              value={whereAndWhen(option)}
              onPress={() => {
                setChoosing(false);
                onChange(option.id);
              }}
            />
          ))}
        </Prompt>
      )}
    </Panel>
  );
};
