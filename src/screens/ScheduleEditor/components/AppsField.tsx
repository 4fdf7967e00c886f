import {memo, type ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppIcon} from '../../../entities/Device/ui';
import {selectInstalledGuardedApps} from '../../../entities/GuardedApp';
import {toggleItem} from '../../../shared/lib/toggleItem';
import {useAppSelector} from '../../../shared/store/hooks';
import {CheckboxRow, FieldError, RowGroup, Section} from '../../../shared/ui';
import type {ScheduleFormValues} from '../lib/scheduleForm';

export const AppsField = memo(({control}: {control: Control<ScheduleFormValues>}): ReactElement => {
  const {t} = useTranslation();
  const apps = useAppSelector(selectInstalledGuardedApps);
  const {field, fieldState} = useController({control, name: 'packageNames'});
  const toggleApp = (packageName: string): void => {
    field.onChange(toggleItem(field.value, packageName));
    field.onBlur();
  };
  return (
    <Section title={t('schedules.apps')}>
      <FieldError message={fieldState.error?.message} />
      <RowGroup visibleRowCount={6}>
        {apps.map(({packageName, label}) => (
          <CheckboxRow
            key={packageName}
            leading={<AppIcon packageName={packageName} />}
            title={label}
            value={field.value.includes(packageName)}
            onChange={() => toggleApp(packageName)}
          />
        ))}
      </RowGroup>
    </Section>
  );
});
