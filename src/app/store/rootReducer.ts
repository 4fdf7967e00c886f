import {combineSlices, type UnknownAction} from '@reduxjs/toolkit';
import {budgetSlice} from '../../entities/Budget';
import {pastDaysSlice, todaySlice} from '../../entities/DailyUsage';
import {deviceSlice} from '../../entities/Device';
import {logSlice} from '../../entities/DiagnosticLog';
import {grantsSlice} from '../../entities/Grant';
import {guardedAppsSlice} from '../../entities/GuardedApp';
import {pendingChangeSlice} from '../../entities/PendingChange';
import {cooldownSlice, quizzesSlice} from '../../entities/Quiz';
import {attemptsSlice, pastAnswersSlice, todayAnswersSlice} from '../../entities/QuizAttempt';
import {readingSlice} from '../../entities/Reading';
import {schedulesSlice} from '../../entities/Schedule';
import {settingsSlice} from '../../entities/Settings';
import {recoverySlice, storageStatusSlice} from '../../entities/StorageStatus';
import {wallSlice} from '../../entities/Wall';
import {stateLoaded} from '../persistence/loadState';

export const slicesReducer = combineSlices(
  attemptsSlice,
  budgetSlice,
  cooldownSlice,
  deviceSlice,
  grantsSlice,
  guardedAppsSlice,
  logSlice,
  pastAnswersSlice,
  pastDaysSlice,
  pendingChangeSlice,
  quizzesSlice,
  readingSlice,
  recoverySlice,
  schedulesSlice,
  settingsSlice,
  storageStatusSlice,
  todayAnswersSlice,
  todaySlice,
  wallSlice,
);

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const nextState = slicesReducer(state, action);
  return stateLoaded.match(action) ? {...nextState, ...action.payload.slices} : nextState;
}
