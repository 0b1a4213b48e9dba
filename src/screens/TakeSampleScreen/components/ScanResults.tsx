import {useTranslation} from 'react-i18next';

import {Message} from '@/components/messages/Message';
import {RefusedMessage} from '@/screens/TakeSampleScreen/components/RefusedMessage';
import type {useSampling} from '@/screens/TakeSampleScreen/useSampling';

type Props = {sampling: ReturnType<typeof useSampling>; afterTap: () => void};

/** The last scan if it was saved, and every refused one until it is dealt with. */
export const ScanResults = ({sampling, afterTap}: Props) => {
  const {t} = useTranslation();
  const {saved, refused, save, dismiss} = sampling;
  return (
    <>
      {saved && (
        <Message
          mood={saved.poorFix ? 'warning' : 'done'}
          title={t('samples.saved', {sampleId: saved.sampleId})}
          text={saved.poorFix ? t('samples.poorFix') : undefined}
        />
      )}
      {refused.map(scan => (
        <RefusedMessage
          key={scan.sampleId}
          scan={scan}
          onRetry={() => {
            void save(scan.sampleId, scan.details);
            afterTap();
          }}
          onDismiss={() => {
            dismiss(scan.sampleId);
            afterTap();
          }}
        />
      ))}
    </>
  );
};
