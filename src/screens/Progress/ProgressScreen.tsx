import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {Card, ScrollBody, Section, StackScreen} from '../../shared/ui';
import {GuardedMinutesChart} from './components/GuardedMinutesChart';
import {LearntBooks} from './components/LearntBooks';
import {LearntTotal} from './components/LearntTotal';
import {PeriodStatistics} from './components/PeriodStatistics';
import {useUsageSummary} from './hooks/useUsageSummary';

export function ProgressScreen(): ReactElement {
  const {t} = useTranslation();
  const {chartDays, week, year} = useUsageSummary();
  return (
    <StackScreen title={t('progress.title')}>
      <ScrollBody>
        <LearntTotal />
        <Section title={t('progress.week')}>
          <Card>
            <GuardedMinutesChart days={chartDays} />
            <Divider />
            <PeriodStatistics totals={week} />
          </Card>
        </Section>
        <Section title={t('progress.year')}>
          <Card>
            <PeriodStatistics totals={year} />
          </Card>
        </Section>
        <LearntBooks />
      </ScrollBody>
    </StackScreen>
  );
}
