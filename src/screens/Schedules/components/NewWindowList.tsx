import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDays, formatHours, SCHEDULE_PRESETS} from '../../../entities/Schedule';
import {ListRow, RowGroup} from '../../../shared/ui';

const PRESET_ROWS = [
  {key: 'work', icon: 'briefcase-outline', tone: 'warning'},
  {key: 'night', icon: 'weather-night', tone: 'accent'},
] as const;

export function NewWindowList(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup title={t('schedules.presetsTitle')}>
      {PRESET_ROWS.map(({key, icon, tone}) => {
        const hours = SCHEDULE_PRESETS[key];
        return (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`schedules.presets.${key}`)}
            caption={`${formatDays(hours.days)}\n${formatHours(hours)}`}
            onPress={() => navigation.navigate('ScheduleEditor', {hours})}
          />
        );
      })}
      <ListRow
        icon="plus"
        title={t('schedules.add')}
        onPress={() => navigation.navigate('ScheduleEditor', {})}
      />
    </RowGroup>
  );
}
