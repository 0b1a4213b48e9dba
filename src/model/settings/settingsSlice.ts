import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {DEFAULT_SETTINGS, type Settings} from '@/model/settings/settingsTypes';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (_state, {payload}: PayloadAction<Settings>) => payload,
  },
});

export const {settingsChanged} = settingsSlice.actions;
