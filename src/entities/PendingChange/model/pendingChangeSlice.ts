import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {budgetEdited} from '../../Budget';
import type {appAdded, appEdited, appRemoved} from '../../GuardedApp';
import type {scheduleDeleted, scheduleLinkSet, scheduleSaved} from '../../Schedule';
import type {consentWithdrawn, protectionSet, shemaIntervalSet} from '../../Settings';

/** An action that edits the rules. Screens pass these to `requestChange` and never dispatch them. */
export type RuleEdit = ReturnType<
  | typeof appAdded
  | typeof appEdited
  | typeof appRemoved
  | typeof scheduleSaved
  | typeof scheduleDeleted
  | typeof scheduleLinkSet
  | typeof budgetEdited
  | typeof protectionSet
  | typeof consentWithdrawn
  | typeof shemaIntervalSet
>;

/** One way in which edits weaken the rules. `widenSchedule` widens an app's free time. */
export type Loosening =
  | {kind: 'minutesUp'; appLabel: string; fromMinutes: number; toMinutes: number}
  | {kind: 'disableApp' | 'removeApp'; appLabel: string}
  | {kind: 'widenSchedule'; appLabels: string[]}
  | {kind: 'budgetUp'; fromMinutes: number; toMinutes: number}
  | {kind: 'budgetOff' | 'protectionOff' | 'consentOff'};

export interface PendingChange {
  edits: RuleEdit[];
  loosenings: Loosening[];
}

/** The one change that waits for its quiz. Never stored, so it dies with the process. */
export const pendingChangeSlice = createSlice({
  name: 'pendingChange',
  initialState: null as PendingChange | null,
  reducers: {
    pendingChangeSet: (_change, {payload}: PayloadAction<PendingChange | null>) => payload,
  },
});

export const {pendingChangeSet} = pendingChangeSlice.actions;
