import {useTranslation} from 'react-i18next';

import {MissingJob} from '@/components/job/MissingJob';
import {ScreenFrame} from '@/components/layout/ScreenFrame';
import type {ScreenProps} from '@/navigation/routes';
import {ExportForm} from '@/screens/ExportScreen/components/ExportForm';
import {useAppSelector} from '@/store/hooks';
import {selectJob} from '@/store/selectors';

export const ExportScreen = ({route, navigation}: ScreenProps<'Export'>) => {
  const {t} = useTranslation();
  const job = useAppSelector(selectJob(route.params.jobId));
  if (!job) return <MissingJob />;

  return (
    <ScreenFrame title={t('export.title')}>
      <ExportForm
        job={job}
        onChangeJob={jobId => navigation.setParams({jobId})}
      />
    </ScreenFrame>
  );
};
