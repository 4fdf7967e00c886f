import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, Statistic} from '../../../shared/ui';
import type {PeriodTotals} from '../lib/summarizeDays';

export function PeriodStatistics({totals}: {totals: PeriodTotals}): ReactElement {
  const {t} = useTranslation();
  return (
    <Row align="flex-start" testID="period-statistics">
      <Statistic
        value={String(totals.passCount)}
        label={t('progress.passes', {count: totals.passCount})}
      />
      <Statistic
        value={String(totals.wallExitCount)}
        label={t('progress.wallExits', {count: totals.wallExitCount})}
      />
    </Row>
  );
}
