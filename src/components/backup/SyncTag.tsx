import {useTranslation} from 'react-i18next';

import {Tag} from '@/components/messages/Tag';
import type {SyncState} from '@/model/sync/syncState';
import {useAppSelector} from '@/store/hooks';
import type {Mood} from '@/theme';

const LOOKS: Record<SyncState, {mood: Mood; icon: string}> = {
  local: {mood: 'idle', icon: 'cloud-outline'},
  dirty: {mood: 'warning', icon: 'cloud-upload'},
  synced: {mood: 'done', icon: 'cloud-check'},
  errored: {mood: 'bad', icon: 'cloud-alert'},
};

/** Signed out, the app cannot know that a backup still exists, so it claims none. */
export const SyncTag = ({state}: {state: SyncState}) => {
  const {t} = useTranslation();
  return useAppSelector(({backup}) => backup.signedIn) ? (
    <Tag {...LOOKS[state]} label={t(`backup.state.${state}`)} />
  ) : (
    <Tag mood="idle" icon="cloud-off-outline" label={t('backup.signedOut')} />
  );
};
