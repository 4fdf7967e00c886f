import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useTimeUntilReset} from '../../../entities/Budget/ui';
import type {GuardedApp} from '../../../entities/GuardedApp';
import {useServices} from '../../../shared/store/hooks';
import {
  ActionButton,
  AppText,
  Card,
  Column,
  EmptyState,
  ScreenFooter,
  ScrollBody,
} from '../../../shared/ui';

export function BudgetWall({app}: {app: GuardedApp}): ReactElement {
  const {t} = useTranslation();
  const {bridge} = useServices();
  const timeUntilReset = useTimeUntilReset();
  return (
    <>
      <ScrollBody>
        <EmptyState
          icon="lock-clock"
          tone="error"
          title={t('wall.budget.title')}
          body={t('wall.budget.body', {app: app.label})}>
          <Card>
            <Column>
              <AppText variant="small" color="textSecondary" centered>
                {t('budget.resetsIn')}
              </AppText>
              <AppText variant="headline" color="primary" centered>
                {timeUntilReset}
              </AppText>
            </Column>
          </Card>
        </EmptyState>
      </ScrollBody>
      <ScreenFooter>
        <ActionButton
          icon="home"
          label={t('wall.leaveToLauncher')}
          onPress={() => bridge.openLauncher()}
        />
      </ScreenFooter>
    </>
  );
}
