import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatDuration} from '../../../shared/lib/formatDuration';
import {AppText, Column, Row} from '../../../shared/ui';
import type {ChartDay} from '../lib/summarizeDays';
import {DayBar} from './DayBar';

export function GuardedMinutesChart({days}: {days: readonly ChartDay[]}): ReactElement {
  const {t} = useTranslation();
  const minutesByDay = days.map(({guardedMinutes}) => guardedMinutes);
  const totalMinutes = minutesByDay.reduce((sum, minutes) => sum + minutes, 0);
  return (
    <>
      <Column accessible>
        <AppText variant="small" color="textSecondary">
          {t('progress.guardedTime')}
        </AppText>
        <AppText variant="title">{formatDuration(totalMinutes)}</AppText>
      </Column>
      {totalMinutes > 0 && (
        <Column gap="xs">
          <Row gap="xs" style={styles.bars}>
            {days.map((day, index) => (
              <DayBar
                key={day.weekday}
                day={day}
                maxMinutes={Math.max(...minutesByDay)}
                isToday={index === days.length - 1}
              />
            ))}
          </Row>
          <AppText variant="caption" color="textSecondary" centered>
            {t('progress.chartUnit')}
          </AppText>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({bars: {alignItems: 'flex-end'}});
