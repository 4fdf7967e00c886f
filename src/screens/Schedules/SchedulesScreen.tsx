import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectInstalledGuardedApps} from '../../entities/GuardedApp';
import {useAppSelector} from '../../shared/store/hooks';
import {ActionButton, AppText, EmptyState, ScrollBody, StackScreen} from '../../shared/ui';
import {NewWindowList} from './components/NewWindowList';
import {WeekOverview} from './components/WeekOverview';
import {WindowList} from './components/WindowList';

export function SchedulesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const apps = useAppSelector(selectInstalledGuardedApps);
  const schedules = useAppSelector(state => state.schedules);
  return (
    <StackScreen title={t('schedules.title')}>
      {apps.length === 0 ? (
        <ScrollBody>
          <EmptyState
            icon="calendar-clock"
            title={t('schedules.needsApps.title')}
            body={t('schedules.needsApps.body')}>
            <ActionButton
              label={t('home.empty.action')}
              onPress={() => navigation.navigate('Apps')}
            />
          </EmptyState>
        </ScrollBody>
      ) : (
        <ScrollBody>
          <AppText variant="small" color="textSecondary">
            {t('schedules.intro')}
          </AppText>
          {schedules.length > 0 && <WeekOverview apps={apps} schedules={schedules} />}
          {schedules.length > 0 && <WindowList apps={apps} schedules={schedules} />}
          <NewWindowList />
        </ScrollBody>
      )}
    </StackScreen>
  );
}
