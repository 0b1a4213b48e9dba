import {getItemAsync, setItemAsync} from 'expo-secure-store';

import type {BackupParts} from '@/model/sync/backupTypes';

const KEY = 'backupAccount';

export const accountVault: BackupParts['vault'] = {
  read: async () =>
    JSON.parse((await getItemAsync(KEY)) ?? 'null') ?? undefined,
  write: account => setItemAsync(KEY, JSON.stringify(account)),
};
