import type {ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {toggleItem} from '../../../shared/lib/toggleItem';
import {AppText, ChoiceChip, Column, FieldError, Row} from '../../../shared/ui';
import type {ScheduleFormValues} from '../lib/scheduleForm';

export function DaysField({control}: {control: Control<ScheduleFormValues>}): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'days'});
  const toggleDay = (day: number): void => {
    field.onChange(toggleItem(field.value, day));
    field.onBlur();
  };
  return (
    <Column gap="sm">
      <AppText variant="bodyMedium">{t('schedules.days')}</AppText>
      <Row gap="sm" wrap>
        {t('common.weekdays', {returnObjects: true}).map((name, day) => (
          <ChoiceChip
            key={name}
            role="checkbox"
            label={name}
            selected={field.value.includes(day)}
            onPress={() => toggleDay(day)}
            style={styles.chip}
          />
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({chip: {flexGrow: 0, minWidth: '22.9%'}});
