import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Field} from '@/model/field/fieldTypes';
import type {JobSummary} from '@/model/job/jobTypes';

type Lists = {fields: Field[]; jobs: JobSummary[]};

/** A mirror of the stored fields and jobs. `revision` rises whenever they, or any sample, change. */
type Catalogue = Lists & {revision: number; error?: string};

const initialState: Catalogue = {fields: [], jobs: [], revision: 0};

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    catalogueLoaded: ({revision}, {payload}: PayloadAction<Lists>) => ({
      ...payload,
      revision: revision + 1,
    }),
    catalogueFailed: (state, {payload}: PayloadAction<string>) => {
      state.error = payload;
    },
  },
});

export const {catalogueLoaded, catalogueFailed} = catalogueSlice.actions;
