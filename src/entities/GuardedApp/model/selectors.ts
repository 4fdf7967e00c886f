import {createSelector} from '@reduxjs/toolkit';
import type {GuardedApp} from './guardedAppsSlice';

/** The guarded apps that the user sees, in the order they were added. */
export const selectInstalledGuardedApps = createSelector(
  (state: RootState) => state.guardedApps,
  (apps): GuardedApp[] => Object.values(apps).filter(({installed}) => installed),
);
