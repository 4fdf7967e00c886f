import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatHours, mergeWindows, scheduleDeleted} from '../../entities/Schedule';
import {WeekChart} from '../../entities/Schedule/ui';
import {ChangeFooter, DestructiveEditRow} from '../../features/Loosening/ui';
import {
  AfterFirstPaint,
  AppText,
  Card,
  DiscardPrompt,
  Row,
  ScrollBody,
  StackScreen,
} from '../../shared/ui';
import {AppsField} from './components/AppsField';
import {DaysField} from './components/DaysField';
import {TimeField} from './components/TimeField';
import {useScheduleForm} from './hooks/useScheduleForm';

export function ScheduleEditorScreen({route}: ScreenProps<'ScheduleEditor'>): ReactElement {
  const {t} = useTranslation();
  const {scheduleId} = route.params;
  const {control, validValues, hasUnsavedChanges, plan, submitForm} = useScheduleForm(route.params);
  return (
    <StackScreen title={t(scheduleId ? 'schedules.edit' : 'schedules.add')}>
      <ScrollBody>
        <Card>
          <DaysField control={control} />
          <Row align="flex-start">
            <TimeField control={control} name="start" />
            <TimeField control={control} name="end" />
          </Row>
          {validValues && (
            <AppText variant="small" color="textSecondary">
              {t('schedules.guardedHours', {hours: formatHours(validValues)})}
            </AppText>
          )}
        </Card>
        <AppsField control={control} />
        <AfterFirstPaint>
          {validValues && (
            <Card flush>
              <WeekChart intervals={mergeWindows([validValues])} />
            </Card>
          )}
          {scheduleId !== undefined && (
            <Card flush>
              <DestructiveEditRow
                icon="trash-can-outline"
                title={t('schedules.delete')}
                edit={scheduleDeleted({id: scheduleId})}
                confirmation={t('schedules.confirmDelete', {returnObjects: true})}
              />
            </Card>
          )}
        </AfterFirstPaint>
      </ScrollBody>
      <ChangeFooter plan={plan} onSave={submitForm} />
      <DiscardPrompt hasChanges={hasUnsavedChanges} />
    </StackScreen>
  );
}
