import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDuration} from '../../../shared/lib/formatDuration';
import {MINUTE_MS} from '../../../shared/lib/time';
import {AppText, Column, Row} from '../../../shared/ui';
import type {Budget} from '../model/budgetSlice';
import {BudgetRing} from './BudgetRing';
import {useTimeUntilReset} from './useTimeUntilReset';

export function BudgetSummary({budget}: {budget: Budget}): ReactElement {
  const {t} = useTranslation();
  const figures = [
    {label: t('budget.used'), value: formatDuration(Math.floor(budget.usedMsToday / MINUTE_MS))},
    {label: t('budget.capLabel'), value: formatDuration(budget.capMinutes)},
    {label: t('budget.resetsIn'), value: useTimeUntilReset()},
  ];
  return (
    <Row gap="xl">
      <BudgetRing budget={budget} />
      <Column fill gap="xs">
        {figures.map(({label, value}) => (
          <Column key={label} accessible>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="smallMedium">{value}</AppText>
          </Column>
        ))}
      </Column>
    </Row>
  );
}
