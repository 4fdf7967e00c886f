import {createSelector} from '@reduxjs/toolkit';
import {getDayTotals} from '../../../entities/DailyUsage';
import {getDayKey} from '../../../shared/lib/time';
import {useAppSelector} from '../../../shared/store/hooks';
import {useClockValue} from '../../../shared/ui';
import {summarizeDays, type UsageSummary} from '../lib/summarizeDays';

const selectUsageSummary = createSelector(
  (state: RootState) => state.pastDays,
  (state: RootState) => state.today,
  (_state: RootState, clockDayKey: string) => clockDayKey,
  (pastDays, today, clockDayKey) => {
    const totals = getDayTotals(today);
    // After a move west the counted day is ahead of the clock's.
    const todayKey = totals.dayKey > clockDayKey ? totals.dayKey : clockDayKey;
    return summarizeDays([...pastDays, totals], todayKey);
  },
);

export function useUsageSummary(): UsageSummary {
  const clockDayKey = useClockValue((now, zone) => getDayKey(now.wallMs, zone));
  return useAppSelector(state => selectUsageSummary(state, clockDayKey));
}
