import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Message} from '@/components/messages/Message';
import {ScalePrompt} from '@/components/sensor/ScalePrompt';
import {useAppSelector} from '@/store/hooks';

/** Shown only for an older EM38, whose counts mean nothing until the operator confirms a scale. */
export const ScaleBar = () => {
  const {t} = useTranslation();
  const unscaled = useAppSelector(({live}) => live.signal.unscaled);
  const needed = useAppSelector(({live}) => live.signal.needsScale);
  const [asking, setAsking] = useState(false);
  if (!unscaled) return null;

  const counts = unscaled.counts.join(', ');
  return (
    <>
      <Message
        bar
        mood={needed ? 'warning' : 'idle'}
        title={
          needed
            ? t('sensor.scale.needed')
            : t('sensor.scale.confirmed', {counts})
        }
        text={
          needed ? t('sensor.scale.why', {counts}) : t('sensor.scale.compare')
        }
        action={{
          label: t('sensor.scale.confirm'),
          onPress: () => setAsking(true),
        }}
      />
      {asking && <ScalePrompt {...unscaled} onClose={() => setAsking(false)} />}
    </>
  );
};
