import {useTranslation} from 'react-i18next';

import {BackupSettings} from '@/components/backup/BackupSettings';
import {Page} from '@/components/layout/Page';
import {Panel} from '@/components/layout/Panel';
import {ScreenFrame} from '@/components/layout/ScreenFrame';
import {MenuRow} from '@/components/menus/MenuRow';
import {APP_VERSION} from '@/config';
import {DamagedList} from '@/screens/SettingsScreen/components/DamagedList';
import {Preferences} from '@/screens/SettingsScreen/components/Preferences';

export const SettingsScreen = () => {
  const {t} = useTranslation();
  return (
    <ScreenFrame title={t('common.tabs.Settings')}>
      <Page>
        <Preferences />
        <BackupSettings />
        <DamagedList />
        <Panel>
          <MenuRow
            icon="information-outline"
            label={t('settings.version')}
            value={APP_VERSION}
          />
        </Panel>
      </Page>
    </ScreenFrame>
  );
};
