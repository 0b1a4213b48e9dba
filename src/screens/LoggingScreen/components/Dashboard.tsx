import {ScrollView, StyleSheet, View} from 'react-native';

import {JobCounts} from '@/components/job/JobCounts';
import {StatusTag} from '@/components/job/StatusTag';
import {WrapRow} from '@/components/layout/WrapRow';
import {AccuracyBadge} from '@/components/sensor/AccuracyBadge';
import {usePositionHold} from '@/hooks/usePositionHold';
import {useScreenAwake} from '@/hooks/useScreenAwake';
import type {JobSummary} from '@/model/job/jobTypes';
import {Controls} from '@/screens/LoggingScreen/components/Controls';
import {LiveValues} from '@/screens/LoggingScreen/components/LiveValues';
import {StatusBadges} from '@/screens/LoggingScreen/components/StatusBadges';
import {useAppSelector} from '@/store/hooks';
import {colours, space} from '@/theme';

type Props = {job: JobSummary; beside: boolean};

/** The numbers and controls, beside the map or under it. */
export const Dashboard = ({job, beside}: Props) => {
  usePositionHold();
  useScreenAwake();
  // The session knows first, and also while storage is failing.
  const status = useAppSelector(({live}) => {
    if (!live.session) return job.status;
    return live.session.phase === 'logging' ? 'logging' : 'paused';
  });

  return (
    <View style={[styles.dashboard, beside ? styles.beside : styles.under]}>
      <ScrollView contentContainerStyle={styles.numbers}>
        <WrapRow style={styles.status}>
          <StatusTag status={status} />
          <JobCounts job={job} />
        </WrapRow>
        <LiveValues profileId={job.sensorProfileId} />
        <AccuracyBadge />
        <StatusBadges />
      </ScrollView>
      <Controls jobId={job.id} />
    </View>
  );
};

const styles = StyleSheet.create({
  dashboard: {
    backgroundColor: colours.white,
    borderColor: colours.line,
    padding: space.m,
    gap: 12,
  },
  beside: {width: 380, borderLeftWidth: 1},
  under: {maxHeight: '50%', borderTopWidth: 1},
  numbers: {gap: 12},
  status: {justifyContent: 'space-between'},
});
