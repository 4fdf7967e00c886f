import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppIcon} from '../../../entities/Device/ui';
import {getGrantRemainingMs} from '../../../entities/Grant';
import type {GuardedApp} from '../../../entities/GuardedApp';
import {getAppAccess} from '../../../features/Guarding';
import {formatCountdown} from '../../../shared/lib/time';
import {useAppSelector} from '../../../shared/store/hooks';
import {ListRow, StatusTag} from '../../../shared/ui';

const APPEARANCE = {
  unguarded: {tone: 'warning', icon: 'pause'},
  outsideSchedule: {tone: 'primary', icon: 'calendar-clock'},
  budgetSpent: {tone: 'error', icon: 'lock-clock'},
  granted: {tone: 'success', icon: 'timer-outline'},
  needsQuiz: {tone: 'neutral', icon: 'lock-outline'},
} as const;

export function GuardedAppRow({
  app,
  minuteOfWeek,
}: {
  app: GuardedApp;
  minuteOfWeek: number;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {packageName} = app;
  const access = useAppSelector(state => getAppAccess(state, packageName, minuteOfWeek));
  const grantMs = useAppSelector(state => getGrantRemainingMs(state.grants, packageName));
  return (
    <ListRow
      leading={<AppIcon packageName={packageName} />}
      title={app.label}
      caption={t('home.perPass', {minutes: t('common.minutes', {count: app.minutesPerPass})})}
      status={
        <StatusTag
          {...APPEARANCE[access]}
          label={t(`home.access.${access}`, {time: formatCountdown(grantMs)})}
        />
      }
      onPress={() => navigation.navigate('GuardedAppDetail', {packageName})}
    />
  );
}
