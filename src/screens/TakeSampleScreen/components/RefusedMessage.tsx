import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {RowButton} from '@/components/buttons/RowButton';
import {Message} from '@/components/messages/Message';
import type {RefusedScan} from '@/screens/TakeSampleScreen/scanOutcome';

type Props = {scan: RefusedScan; onRetry: () => void; onDismiss: () => void};

export const RefusedMessage = ({scan, onRetry, onDismiss}: Props) => {
  const {t} = useTranslation();
  const retry = scan.retryable && {
    text: t('samples.retryHelp'),
    action: {label: t('common.retry'), onPress: onRetry},
  };
  return (
    <View style={styles.row}>
      <View style={styles.message}>
        <Message mood="bad" title={scan.message} {...retry} />
      </View>
      <RowButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  message: {flex: 1},
});
