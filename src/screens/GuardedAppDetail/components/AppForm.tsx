import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {appRemoved, type GuardedApp, MINUTES_PER_PASS_RANGE} from '../../../entities/GuardedApp';
import {ChangeFooter, DestructiveEditRow, useRuleForm} from '../../../features/Loosening/ui';
import {useAppSelector} from '../../../shared/store/hooks';
import {
  AfterFirstPaint,
  DiscardPrompt,
  MinutesField,
  RowGroup,
  ScrollBody,
  StackScreen,
  SwitchRow,
} from '../../../shared/ui';
import {getAppEdits, getAppFormValues} from '../lib/appForm';
import {ScheduleLinks} from './ScheduleLinks';
import {TodayUsageCard} from './TodayUsageCard';

const QUICK_CHOICES = [1, 5, 10, 15, 30];

export function AppForm({app}: {app: GuardedApp}): ReactElement {
  const {t} = useTranslation();
  const {packageName} = app;
  const schedules = useAppSelector(state => state.schedules);
  const storedValues = getAppFormValues(app, schedules);
  const {control, isDirty, plan, submitForm} = useRuleForm(storedValues, values =>
    getAppEdits(packageName, storedValues, values),
  );
  return (
    <StackScreen title={app.label}>
      <ScrollBody>
        <TodayUsageCard packageName={packageName} />
        <MinutesField
          control={control}
          name="minutes"
          label={t('appDetail.minutes')}
          range={MINUTES_PER_PASS_RANGE}
          step={1}
          quickChoices={QUICK_CHOICES}
        />
        <ScheduleLinks control={control} packageName={packageName} schedules={schedules} />
        <AfterFirstPaint>
          <RowGroup>
            <Controller
              control={control}
              name="enabled"
              render={({field}) => (
                <SwitchRow
                  icon="shield-check-outline"
                  title={t('appDetail.enabled')}
                  caption={t('appDetail.enabledCaption')}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
            <DestructiveEditRow
              icon="trash-can-outline"
              title={t('appDetail.remove')}
              edit={appRemoved({packageName})}
            />
          </RowGroup>
        </AfterFirstPaint>
      </ScrollBody>
      {isDirty && <ChangeFooter plan={plan} onSave={submitForm} />}
      <DiscardPrompt hasChanges={isDirty} />
    </StackScreen>
  );
}
