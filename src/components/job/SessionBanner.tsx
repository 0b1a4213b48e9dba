import {useTranslation} from 'react-i18next';

import {useIsFocused, useNavigation} from '@react-navigation/native';

import {Message} from '@/components/messages/Message';
import {useAppSelector} from '@/store/hooks';
import {selectJob} from '@/store/selectors';

/** Keeps the open session, and whatever is wrong with it, in sight on the other screens. */
export const SessionBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const session = useAppSelector(state =>
    focused ? state.live.session : undefined,
  );
  const alarm = useAppSelector(state => state.live.alarms[0]);
  const notice = useAppSelector(state => state.live.notices.at(-1));
  const job = useAppSelector(selectJob(session?.jobId));
  if (!session || !job) return null;

  const isWell = session.phase === 'logging' && !notice;
  return (
    <Message
      bar
      mood={alarm ? 'bad' : isWell ? 'good' : 'warning'}
      title={t('logging.banner', {
        phase: t(`logging.phase.${session.phase}`),
        job: job.name,
        points: t('jobs.points', {count: session.pointCount}),
      })}
      text={
        alarm
          ? t(`alerts.alarm.${alarm}`)
          : notice && t(`alerts.notice.${notice.kind}`, notice.details)
      }
      action={{
        label: t('logging.open'),
        onPress: () =>
          navigation.navigate('Logging', {jobId: job.id}, {pop: true}),
      }}
    />
  );
};
