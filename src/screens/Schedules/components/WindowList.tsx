import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {GuardedApp} from '../../../entities/GuardedApp';
import {formatDays, formatHours, type Schedule} from '../../../entities/Schedule';
import {ListRow, RowGroup} from '../../../shared/ui';

export function WindowList({
  apps,
  schedules,
}: {
  apps: GuardedApp[];
  schedules: Schedule[];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatAppCount = ({packageNames}: Schedule): string => {
    const count = apps.filter(({packageName}) => packageNames.includes(packageName)).length;
    return count === 0 ? t('schedules.noApps') : t('schedules.appCount', {count});
  };
  return (
    <RowGroup visibleRowCount={5} title={t('schedules.windows')}>
      {schedules.map(schedule => (
        <ListRow
          key={schedule.id}
          icon="calendar-clock"
          title={formatDays(schedule.days)}
          caption={`${formatHours(schedule)}\n${formatAppCount(schedule)}`}
          onPress={() => navigation.navigate('ScheduleEditor', {scheduleId: schedule.id})}
        />
      ))}
    </RowGroup>
  );
}
