import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface StorageStatus {
  /** The guard runs and state is written only in the 'ready' phase. */
  phase: 'loading' | 'ready' | 'unreadable' | 'newerFormat';
  writeFailed: boolean;
}

const initialState: StorageStatus = {phase: 'loading', writeFailed: false};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    storageStatusChanged(status, {payload}: PayloadAction<Partial<StorageStatus>>) {
      Object.assign(status, payload);
    },
  },
});

export const {storageStatusChanged} = storageStatusSlice.actions;
