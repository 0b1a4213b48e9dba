import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import groupBy from 'lodash/groupBy';

import {Message} from '@/components/messages/Message';
import {useStored} from '@/hooks/useStored';
import {sampleKey} from '@/model/sample/sampleKey';
import type {Sample} from '@/model/sample/sampleTypes';
import {useCore} from '@/store/hooks';

const sharedIds = (samples: Sample[]) =>
  Object.values(groupBy(samples, ({sampleId}) => sampleKey(sampleId)))
    .filter(alike => alike.length > 1)
    .map(([first]) => first!.sampleId)
    .join(', ');

/** Two tablets can each accept an ID while apart. Only a person knows which bag is which. */
export const SharedSampleIds = ({jobId}: {jobId: string}) => {
  const {t} = useTranslation();
  const {samples} = useCore();
  const {value: ids} = useStored(
    useCallback(() => samples.list(jobId).then(sharedIds), [samples, jobId]),
  );
  return ids ? (
    <Message
      mood="warning"
      title={t('backup.sharedSampleIds', {ids})}
      text={t('backup.sharedSampleIdsHelp')}
    />
  ) : null;
};
