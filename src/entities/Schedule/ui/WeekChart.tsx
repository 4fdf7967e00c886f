import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewStyle} from 'react-native';
import {formatDuration} from '../../../shared/lib/formatDuration';
import {MINUTES_PER_DAY} from '../../../shared/lib/time';
import {AppText, Column, defineStyles, RADII, Row, SPACING} from '../../../shared/ui';
import type {WeekInterval} from '../lib/guardedIntervals';

const AXIS_LABELS = ['00', '06', '12', '18', '24'];
const DAY_LABEL_WIDTH = 20;

function getBarPositions(intervals: readonly WeekInterval[], day: number): ViewStyle[] {
  const toPercent = (minute: number): number =>
    Math.min(100, Math.max(0, 100 * (minute / MINUTES_PER_DAY - day)));
  return intervals
    .filter(({start, end}) => toPercent(start) < toPercent(end))
    .map(({start, end}) => ({start: `${toPercent(start)}%`, end: `${100 - toPercent(end)}%`}));
}

/** One bar for each day; `intervals` are the guarded hours. */
export function WeekChart({intervals}: {intervals: readonly WeekInterval[]}): ReactElement {
  const {t} = useTranslation();
  const styles = useSheet();
  const duration = formatDuration(intervals.reduce((sum, {start, end}) => sum + end - start, 0));
  return (
    <Column
      accessible
      role="img"
      aria-label={t('schedules.chartLabel', {duration})}
      gap="xs"
      style={styles.chart}>
      <View style={styles.axis}>
        {AXIS_LABELS.map(label => (
          <AppText key={label} variant="caption" color="textSecondary" limitScale>
            {label}
          </AppText>
        ))}
      </View>
      {t('common.weekdayInitials', {returnObjects: true}).map((initial, day) => (
        <Row key={initial} gap="xs">
          <AppText variant="caption" color="textSecondary" limitScale style={styles.dayLabel}>
            {initial}
          </AppText>
          <View style={styles.track}>
            {getBarPositions(intervals, day).map((position, index) => (
              <View key={index} style={[styles.bar, position]} />
            ))}
          </View>
        </Row>
      ))}
      <Row gap="sm" style={styles.legend}>
        <View style={[styles.swatch, styles.guardedSwatch]} />
        <AppText variant="caption" color="textSecondary">
          {t('schedules.guarded')}
        </AppText>
        <View style={styles.swatch} />
        <AppText variant="caption" color="textSecondary">
          {t('schedules.free')}
        </AppText>
      </Row>
    </Column>
  );
}

const useSheet = defineStyles(colors => ({
  chart: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginStart: DAY_LABEL_WIDTH,
    marginEnd: -SPACING.xs,
  },
  dayLabel: {width: DAY_LABEL_WIDTH},
  track: {
    flex: 1,
    height: 14,
    overflow: 'hidden',
    borderRadius: RADII.xs,
    backgroundColor: colors.neutral.tint,
  },
  bar: {position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.primary.main},
  legend: {justifyContent: 'center', paddingTop: SPACING.xs},
  swatch: {
    width: 12,
    height: 12,
    marginStart: SPACING.sm,
    borderRadius: RADII.xs,
    backgroundColor: colors.neutral.tint,
  },
  guardedSwatch: {backgroundColor: colors.primary.main},
}));
