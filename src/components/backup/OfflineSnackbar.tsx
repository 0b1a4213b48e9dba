import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Snackbar} from 'react-native-paper';

import {useAppSelector} from '@/store/hooks';

const Notice = () => {
  const {t} = useTranslation();
  const [visible, setVisible] = useState(true);
  return (
    <View style={styles.aboveTabs}>
      <Snackbar
        visible={visible}
        duration={Snackbar.DURATION_SHORT}
        onDismiss={() => setVisible(false)}>
        {t('backup.offline')}
      </Snackbar>
    </View>
  );
};

/** Shows briefly each time the connection goes, but never during a session. Taps pass through it. */
export const OfflineSnackbar = () =>
  useAppSelector(
    ({backup, live}) => backup.signedIn && backup.offline && !live.session,
  ) ? (
    <Notice />
  ) : null;

const styles = StyleSheet.create({
  aboveTabs: {
    position: 'absolute',
    inset: 0,
    bottom: 64,
    pointerEvents: 'none',
  },
});
