import type {ReactElement} from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {clampToRange, type IntegerRange, parseInteger} from '../lib/integerRange';
import {AppText} from './AppText';
import {Card} from './Card';
import {ChoiceChip} from './ChoiceChip';
import {FieldError} from './FieldError';
import {IconAction} from './IconAction';
import {NumericInput} from './NumericInput';
import {Column, Row} from './Stack';
import {defineStyles, RADII} from './theme';

interface MinutesFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  range: IntegerRange;
  step: number;
  quickChoices: readonly number[];
}

export function MinutesField<Values extends FieldValues>({
  control,
  name,
  label,
  range,
  step,
  quickChoices,
}: MinutesFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const styles = useSheet();
  const validate = (text: string): string | undefined => {
    const {error} = parseInteger(text, range);
    return error && t(`common.integerError.${error}`, {...range});
  };
  const {field, fieldState} = useController({control, name, rules: {validate}});
  const minutes = parseInt(field.value, 10) || 0;
  const setMinutes = (value: number): void => field.onChange(String(clampToRange(value, range)));

  return (
    <Card>
      <AppText variant="bodyMedium">{label}</AppText>
      <Row gap="sm">
        <IconAction
          icon="minus"
          color="primary"
          label={t('common.decrease')}
          onPress={() => setMinutes(minutes - step)}
          style={styles.stepper}
        />
        <Column fill>
          <NumericInput
            ref={field.ref}
            label={label}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            invalid={fieldState.invalid}
          />
        </Column>
        <IconAction
          icon="plus"
          color="primary"
          label={t('common.increase')}
          onPress={() => setMinutes(minutes + step)}
          style={styles.stepper}
        />
      </Row>
      <FieldError message={fieldState.error?.message} />
      <Row gap="sm" wrap>
        {quickChoices.map(choice => (
          <ChoiceChip
            key={choice}
            label={String(choice)}
            aria-label={t('common.minutes', {count: choice})}
            selected={parseInteger(field.value, range).value === choice}
            onPress={() => setMinutes(choice)}
          />
        ))}
      </Row>
    </Card>
  );
}

const useSheet = defineStyles(colors => ({
  stepper: {borderRadius: RADII.sm, backgroundColor: colors.primary.tint},
}));
