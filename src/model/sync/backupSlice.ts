import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Progress} from '@/model/sync/backupTypes';

export type BackupStatus = {
  /** With `email`, what was last signed in with. */
  address: string;
  email: string;
  signedIn: boolean;
  /** What the app was doing when it learnt that the server had ended the sign-in. */
  revoked?: 'syncing' | 'deleting';
  offline?: boolean;
  /** Set while a round runs. */
  progress?: Progress;
  /** Why the last round failed, until one succeeds. */
  error?: string;
};

export const SIGNED_OUT: BackupStatus = {
  address: '',
  email: '',
  signedIn: false,
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState: SIGNED_OUT,
  reducers: {
    backupChanged: (_state, {payload}: PayloadAction<BackupStatus>) => payload,
  },
});

export const {backupChanged} = backupSlice.actions;
