import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsFocused} from '@react-navigation/native';

import {Facts} from '@/components/layout/Facts';
import {Panel} from '@/components/layout/Panel';
import {ErrorMessage} from '@/components/messages/ErrorMessage';
import {useStored} from '@/hooks/useStored';
import {INVALID_REASONS} from '@/model/recording/readingTypes';
import {useCore} from '@/store/hooks';

export const InvalidRows = ({jobId}: {jobId: string}) => {
  const {t} = useTranslation();
  const {readings} = useCore();
  const load = useCallback(
    () => readings.invalidCounts(jobId),
    [readings, jobId],
  );
  const {value: counts = {}, error} = useStored(load, useIsFocused());

  const reasons = INVALID_REASONS.filter(reason => counts[reason]);
  if (reasons.length === 0) return <ErrorMessage error={error} />;
  return (
    <Panel title={t('jobs.invalidRows')}>
      <Facts
        facts={reasons.map(reason => [
          t(`sensor.invalid.${reason}`),
          t('common.number', {value: counts[reason]}),
        ])}
      />
    </Panel>
  );
};
