import type {ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parseTimeOfDay} from '../../../entities/Schedule';
import {AppText, Column, FieldError, NumericInput} from '../../../shared/ui';
import type {ScheduleFormValues} from '../lib/scheduleForm';

interface TimeFieldProps {
  control: Control<ScheduleFormValues>;
  name: 'start' | 'end';
}

export function TimeField({control, name}: TimeFieldProps): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name, rules: {deps: 'end'}});
  const label = t(`schedules.${name}`);
  // Android's number pad has no colon, so `930` and `9.30` are rewritten as 09:30.
  const handleBlur = (): void => {
    field.onChange(parseTimeOfDay(field.value) ?? field.value);
    field.onBlur();
  };
  return (
    <Column fill gap="sm">
      <AppText variant="bodyMedium">{label}</AppText>
      <NumericInput
        ref={field.ref}
        label={label}
        inputMode="decimal"
        value={field.value}
        onChangeText={field.onChange}
        onBlur={handleBlur}
        invalid={fieldState.invalid}
      />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
