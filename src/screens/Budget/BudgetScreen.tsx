import {type ReactElement, useState} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CAP_MINUTES_RANGE} from '../../entities/Budget';
import {BudgetSummary} from '../../entities/Budget/ui';
import {ChangeFooter, useRuleForm} from '../../features/Loosening/ui';
import {formatDuration} from '../../shared/lib/formatDuration';
import {MINUTE_MS} from '../../shared/lib/time';
import {useAppSelector} from '../../shared/store/hooks';
import {
  AppText,
  Card,
  ConfirmDialog,
  DiscardPrompt,
  MinutesField,
  ScrollBody,
  StackScreen,
  SwitchRow,
} from '../../shared/ui';
import {getBudgetEdits} from './lib/budgetForm';

const QUICK_CHOICES = [15, 30, 60, 90, 120];

export function BudgetScreen(): ReactElement {
  const {t} = useTranslation();
  const budget = useAppSelector(state => state.budget);
  const [isConfirming, setConfirming] = useState(false);
  const {control, values, isDirty, plan, submitForm} = useRuleForm(
    {enabled: budget.enabled, cap: String(budget.capMinutes)},
    editedValues => getBudgetEdits(budget, editedValues),
  );
  // The cap is hidden, and has no effect, while the budget stays off.
  const hasChanges = isDirty && (values.enabled || budget.enabled);
  return (
    <StackScreen title={t('budget.title')}>
      <ScrollBody>
        {budget.enabled && (
          <Card>
            <BudgetSummary budget={budget} />
          </Card>
        )}
        <Card flush>
          <Controller
            control={control}
            name="enabled"
            render={({field}) => (
              <SwitchRow
                icon="timer-sand"
                title={t('budget.toggle')}
                caption={t('budget.toggleCaption')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
        {values.enabled && (
          <MinutesField
            control={control}
            name="cap"
            label={t('budget.cap')}
            range={CAP_MINUTES_RANGE}
            step={5}
            quickChoices={QUICK_CHOICES}
          />
        )}
        <AppText variant="small" color="textSecondary">
          {t('budget.explanation')}
        </AppText>
      </ScrollBody>
      {hasChanges && (
        <ChangeFooter
          plan={plan}
          onSave={plan.spendsBudget ? () => setConfirming(true) : submitForm}
        />
      )}
      {isConfirming && plan.spendsBudget && (
        <ConfirmDialog
          title={t('budget.confirm.title')}
          body={t('budget.confirm.body', {
            used: formatDuration(Math.floor(budget.usedMsToday / MINUTE_MS)),
          })}
          confirmLabel={t('budget.confirm.action')}
          onConfirm={submitForm}
          onClose={() => setConfirming(false)}
        />
      )}
      <DiscardPrompt hasChanges={hasChanges} />
    </StackScreen>
  );
}
