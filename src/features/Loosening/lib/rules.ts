import {combineSlices, createSelector} from '@reduxjs/toolkit';
import {budgetSlice} from '../../../entities/Budget';
import {guardedAppsSlice} from '../../../entities/GuardedApp';
import type {RuleEdit} from '../../../entities/PendingChange';
import {schedulesSlice} from '../../../entities/Schedule';
import {settingsSlice} from '../../../entities/Settings';

const rulesReducer = combineSlices(settingsSlice, guardedAppsSlice, schedulesSlice, budgetSlice);

/** The part of the state that a `RuleEdit` can tighten or loosen. */
export type Rules = ReturnType<typeof rulesReducer>;

export function applyEdits(rules: Rules, edits: readonly RuleEdit[]): Rules {
  return edits.reduce<Rules>((current, edit) => rulesReducer(current, edit), rules);
}

export const selectRules = createSelector(
  (state: RootState) => state.settings,
  (state: RootState) => state.guardedApps,
  (state: RootState) => state.schedules,
  (state: RootState) => state.budget,
  (settings, guardedApps, schedules, budget): Rules => ({settings, guardedApps, schedules, budget}),
);
