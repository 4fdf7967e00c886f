import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {getRemainingMs, MINUTE_MS} from '../../../shared/lib/time';
import type {ClockReading, WallReason} from '../../../shared/native/guardBridge';
import type {QuizTarget} from '../../Quiz';

const UNINSTALL_GRACE_MS = MINUTE_MS;

export interface Wall {
  reason: WallReason;
  /** The package beneath the wall. */
  packageName: string;
}

interface WallSliceState {
  current: Wall | null;
  uninstallGraceStartedAt?: ClockReading;
}

const initialState: WallSliceState = {current: null};

export const wallSlice = createSlice({
  name: 'wall',
  initialState,
  reducers: {
    wallSet(state, {payload}: PayloadAction<Wall | null>) {
      state.current = payload;
    },
    uninstallGraceStarted(state, {payload}: PayloadAction<ClockReading>) {
      state.uninstallGraceStartedAt = payload;
    },
  },
});

export const {wallSet, uninstallGraceStarted} = wallSlice.actions;

export function selectUninstallGraceMs(state: RootState, now: ClockReading): number {
  return getRemainingMs(state.wall.uninstallGraceStartedAt, UNINSTALL_GRACE_MS, now);
}

/** The quiz that opens `wall`; null when none does. */
export function getWallQuizTarget(wall: Wall | null): QuizTarget | null {
  switch (wall?.reason) {
    case 'unlock':
      return {purpose: 'unlock', packageName: wall.packageName};
    case 'uninstall':
      return {purpose: 'uninstall'};
    default:
      return null;
  }
}
