import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDuration} from '../../../shared/lib/formatDuration';
import {AppText, Column, defineStyles, RADII} from '../../../shared/ui';
import type {ChartDay} from '../lib/summarizeDays';

const MAX_BAR_HEIGHT = 104;

interface DayBarProps {
  day: ChartDay;
  /** The value of the tallest bar; positive. */
  maxMinutes: number;
  isToday: boolean;
}

export function DayBar({day, maxMinutes, isToday}: DayBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useSheet();
  const {weekday, guardedMinutes} = day;
  const getDayName = (key: 'weekdays' | 'weekdayInitials'): string =>
    isToday ? t('progress.today') : (t(`common.${key}`, {returnObjects: true})[weekday] ?? '');
  const label = t('progress.chartDay', {
    day: getDayName('weekdays'),
    duration: formatDuration(guardedMinutes),
  });
  const height = (MAX_BAR_HEIGHT * guardedMinutes) / maxMinutes;
  return (
    <Column accessible role="img" aria-label={label} fill gap="xs" style={styles.column}>
      <AppText variant="smallMedium" color={isToday ? 'primary' : 'text'} limitScale>
        {guardedMinutes}
      </AppText>
      <View style={[styles.bar, guardedMinutes === 0 && styles.emptyBar, {height}]} />
      <AppText variant="caption" color={isToday ? 'primary' : 'textSecondary'} limitScale>
        {getDayName('weekdayInitials')}
      </AppText>
    </Column>
  );
}

const useSheet = defineStyles(colors => ({
  column: {alignItems: 'center'},
  bar: {width: 24, minHeight: 3, borderRadius: RADII.xs, backgroundColor: colors.primary.main},
  emptyBar: {backgroundColor: colors.neutral.tint},
}));
