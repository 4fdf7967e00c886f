import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getBudgetRemainingMs} from '../../../entities/Budget';
import {AppIcon} from '../../../entities/Device/ui';
import type {GuardedApp} from '../../../entities/GuardedApp';
import {GatingQuiz} from '../../../features/StudyQuiz/ui';
import {formatCountdown, MINUTE_MS} from '../../../shared/lib/time';
import {useAppSelector} from '../../../shared/store/hooks';
import {AppText} from '../../../shared/ui';
import {WallHeader} from './WallHeader';

export function UnlockWall({app}: {app: GuardedApp}): ReactElement {
  const {t} = useTranslation();
  const {packageName, label, minutesPerPass} = app;
  const budgetMs = useAppSelector(state => getBudgetRemainingMs(state.budget));
  const minutes = t('common.minutes', {count: minutesPerPass});
  const isBudgetLow = budgetMs < minutesPerPass * MINUTE_MS;
  const lowBudgetNote = isBudgetLow && (
    <AppText variant="smallMedium" color="warning">
      {t('wall.unlock.lowBudget', {time: formatCountdown(budgetMs)})}
    </AppText>
  );
  return (
    <>
      <WallHeader
        icon={<AppIcon packageName={packageName} />}
        title={label}
        offer={t('wall.unlock.offer', {minutes})}
      />
      <GatingQuiz
        target={{purpose: 'unlock', packageName}}
        header={lowBudgetNote}
        reward={
          isBudgetLow
            ? t('wall.unlock.lowBudgetReward')
            : t('wall.unlock.reward', {duration: minutes})
        }
        finishLabel={t('wall.unlock.open', {app: label})}
      />
    </>
  );
}
