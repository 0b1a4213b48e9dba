import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, type TextInput} from 'react-native';

import {useFocusEffect} from '@react-navigation/native';

import {ActionButton} from '@/components/buttons/ActionButton';
import {LeaveGuard} from '@/components/forms/LeaveGuard';
import {MissingJob} from '@/components/job/MissingJob';
import {Footer} from '@/components/layout/Footer';
import {pageStyles} from '@/components/layout/Page';
import {Panel} from '@/components/layout/Panel';
import {ScreenFrame} from '@/components/layout/ScreenFrame';
import {WrapRow} from '@/components/layout/WrapRow';
import {SampleDetailInputs} from '@/components/sample/SampleDetailInputs';
import {AccuracyBadge} from '@/components/sensor/AccuracyBadge';
import type {ScreenProps} from '@/navigation/routes';
import {LocationRequest} from '@/screens/TakeSampleScreen/components/LocationRequest';
import {ScanInput} from '@/screens/TakeSampleScreen/components/ScanInput';
import {ScanResults} from '@/screens/TakeSampleScreen/components/ScanResults';
import {useSampling} from '@/screens/TakeSampleScreen/useSampling';
import {useScanBox} from '@/screens/TakeSampleScreen/useScanBox';
import {useAppSelector} from '@/store/hooks';
import {selectJob} from '@/store/selectors';

export const TakeSampleScreen = ({
  route,
  navigation,
}: ScreenProps<'TakeSample'>) => {
  const {t} = useTranslation();
  const {jobId} = route.params;
  const job = useAppSelector(selectJob(jobId));
  const input = useRef<TextInput>(null);
  const sampling = useSampling(jobId);
  const box = useScanBox(input, sampling.save);
  const refocus = useCallback(() => void input.current?.focus(), []);
  useFocusEffect(refocus);
  if (!job) return <MissingJob />;

  const unsaved =
    `${box.text}${sampling.form.values.notes}`.trim() !== '' ||
    sampling.refused.some(scan => scan.retryable);

  const finish = () =>
    navigation.getState().routes.at(-2)?.name === 'JobDetail'
      ? navigation.replace('Samples', {jobId})
      : navigation.goBack();

  return (
    <ScreenFrame title={t('samples.takeTitle', {job: job.name})}>
      {/* With "always", a stray touch does not take the focus from the scanner. */}
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={pageStyles.content}>
        <Panel
          title={t('jobs.samples', {count: job.sampleCount})}
          corner={<AccuracyBadge />}>
          <ScanInput ref={input} box={box} />
          <ScanResults sampling={sampling} afterTap={refocus} />
          <SampleDetailInputs form={sampling.form} onEnter={refocus} />
        </Panel>
      </ScrollView>
      <Footer>
        <WrapRow>
          <ActionButton grow label={t('samples.done')} onPress={finish} />
          <ActionButton
            grow
            kind="main"
            label={t('samples.save')}
            onPress={() => {
              box.submit();
              refocus();
            }}
          />
        </WrapRow>
      </Footer>
      <LocationRequest onClose={refocus} />
      <LeaveGuard unsaved={unsaved} title={t('samples.leaveTitle')} />
    </ScreenFrame>
  );
};
