import {
  advanceCalendar,
  calendarSet,
  dayEnded,
  getDayTotals,
  timeCharged,
} from '../../../entities/DailyUsage';
import {answersArchived} from '../../../entities/QuizAttempt';
import {i18n} from '../../../shared/config/i18n';
import {getMsUntilMidnight, SECOND_MS} from '../../../shared/lib/time';
import type {ClockReading, ForegroundEvent} from '../../../shared/native/guardBridge';
import {decideGuard} from '../lib/decideGuard';
import {getTimeLimit, type TimeLimit} from '../lib/getTimeLimit';
import {isSameWall, presentWall} from './presentWall';

/** Each charge is saved; this leaves a second for the write within the promised 5 s. */
const CHARGE_INTERVAL_MS = 4 * SECOND_MS;

function chargeTime(packageName: string, elapsedMs: number): AppThunk {
  return (dispatch, getState, {bridge}) => {
    const {kind, remainingMs, noticeMs} = getTimeLimit(getState(), packageName);
    const chargedMs = Math.min(elapsedMs, remainingMs);
    if (chargedMs <= 0) {
      return;
    }
    dispatch(timeCharged({packageName, elapsedMs: chargedMs}));
    const remainingAfterMs = remainingMs - chargedMs;
    if (remainingMs > noticeMs && remainingAfterMs <= noticeMs && remainingAfterMs > 0) {
      bridge.showNotice(i18n.t(`guard.notice.${kind}`));
    }
  };
}

function advanceDay(now: ClockReading): AppThunk {
  return (dispatch, getState, {clock}) => {
    const {today, todayAnswers} = getState();
    const {calendar, midnightPassed} = advanceCalendar(today.calendar, now, clock);
    if (midnightPassed) {
      dispatch(dayEnded(getDayTotals(today)));
      dispatch(answersArchived(todayAnswers));
    }
    if (calendar !== today.calendar) {
      dispatch(calendarSet(calendar));
    }
  };
}

function getChargeDelayMs({remainingMs, noticeMs}: TimeLimit): number {
  return Math.min(
    CHARGE_INTERVAL_MS,
    remainingMs > noticeMs ? remainingMs - noticeMs : remainingMs,
  );
}

/** Charges the time since its last run, resets the day, and shows or hides the wall. */
export function createEnforcementTask(): GuardTask {
  let countdown: {packageName: string; sinceMonotonicMs: number} | null = null;
  let answeredEvent: ForegroundEvent | null = null;

  return now =>
    (dispatch, getState, {bank, clock}) => {
      if (countdown) {
        const {packageName, sinceMonotonicMs} = countdown;
        countdown = null;
        dispatch(chargeTime(packageName, now.monotonicMs - sinceMonotonicMs));
      }
      dispatch(advanceDay(now));

      const state = getState();
      const {wall, chargedPackage, recheckDelayMs} = decideGuard(state, {now, zone: clock, bank});
      countdown =
        chargedPackage === null
          ? null
          : {packageName: chargedPackage, sinceMonotonicMs: now.monotonicMs};

      if (state.device.foreground !== answeredEvent || !isSameWall(state.wall.current, wall)) {
        dispatch(presentWall(wall));
        answeredEvent = state.device.foreground;
      }
      return Math.min(
        recheckDelayMs,
        getMsUntilMidnight(now.wallMs, clock),
        chargedPackage === null ? Infinity : getChargeDelayMs(getTimeLimit(state, chargedPackage)),
      );
    };
}
