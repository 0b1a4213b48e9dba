import {useTranslation} from 'react-i18next';

import {Tag} from '@/components/messages/Tag';
import type {JobStatus} from '@/model/job/jobTypes';
import type {Mood} from '@/theme';

const LOOKS: Record<JobStatus, {mood: Mood; icon: string}> = {
  draft: {mood: 'idle', icon: 'file-outline'},
  logging: {mood: 'good', icon: 'record-circle'},
  paused: {mood: 'warning', icon: 'pause'},
  closed: {mood: 'idle', icon: 'check'},
};

export const StatusTag = ({status}: {status: JobStatus}) => {
  const {t} = useTranslation();
  return <Tag {...LOOKS[status]} label={t(`jobs.status.${status}`)} />;
};
