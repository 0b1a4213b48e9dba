import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Recovery} from '@/model/recording/recover';

/** Once safe mode has been entered, no map code loads until the operator asks for the map. */
type SafeMode = {active: boolean; recovery?: Recovery; withoutMap: boolean};

const initialState: SafeMode = {active: false, withoutMap: false};

export const safeModeSlice = createSlice({
  name: 'safeMode',
  initialState,
  reducers: {
    safeModeEntered: (
      state,
      {payload}: PayloadAction<Recovery | undefined>,
    ) => ({
      active: true,
      recovery: payload ?? state.recovery,
      withoutMap: true,
    }),
    safeModeLeft: () => ({active: false, withoutMap: true}),
    mapRequested: state => {
      state.withoutMap = false;
    },
  },
});

export const {safeModeEntered, safeModeLeft, mapRequested} =
  safeModeSlice.actions;
