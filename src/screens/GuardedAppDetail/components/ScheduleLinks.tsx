import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatDays, formatHours, mergeWindows, type Schedule} from '../../../entities/Schedule';
import {WeekChart} from '../../../entities/Schedule/ui';
import {toggleItem} from '../../../shared/lib/toggleItem';
import {CheckboxRow, ListRow, RowGroup} from '../../../shared/ui';
import type {AppFormValues} from '../lib/appForm';

interface ScheduleLinksProps {
  control: Control<AppFormValues>;
  packageName: string;
  schedules: readonly Schedule[];
}

export function ScheduleLinks({control, packageName, schedules}: ScheduleLinksProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {field} = useController({control, name: 'scheduleIds'});
  const linkedSchedules = schedules.filter(({id}) => field.value.includes(id));
  return (
    <RowGroup title={t('appDetail.schedules')} visibleRowCount={4}>
      {linkedSchedules.length > 0 ? (
        <WeekChart intervals={mergeWindows(linkedSchedules)} />
      ) : (
        <ListRow
          icon="hours-24"
          tone="success"
          title={t('appDetail.allWeek')}
          caption={t('appDetail.alwaysGuarded')}
        />
      )}
      {schedules.map(schedule => (
        <CheckboxRow
          key={schedule.id}
          icon="calendar-clock"
          title={formatDays(schedule.days)}
          caption={formatHours(schedule)}
          value={linkedSchedules.includes(schedule)}
          onChange={() => field.onChange(toggleItem(field.value, schedule.id))}
        />
      ))}
      <ListRow
        icon="plus"
        title={t('schedules.add')}
        onPress={() => navigation.navigate('ScheduleEditor', {packageName})}
      />
    </RowGroup>
  );
}
