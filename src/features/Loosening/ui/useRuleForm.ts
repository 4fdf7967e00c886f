import {type Control, type FieldValues, useForm} from 'react-hook-form';
import type {RuleEdit} from '../../../entities/PendingChange';
import type {ChangePlan} from '../lib/classifyChange';
import {useChangePlan, useSubmitChange} from './useChange';

interface RuleForm<Values extends FieldValues> {
  control: Control<Values>;
  values: Values;
  isDirty: boolean;
  plan: ChangePlan;
  submitForm: () => void;
}

/**
 * A form that mirrors stored rules. After a submit it shows `storedValues` again, so an abandoned
 * quiz leaves no trace. `toEdits` returns no edits for invalid values.
 */
export function useRuleForm<Values extends FieldValues>(
  storedValues: Values,
  toEdits: (values: Values) => RuleEdit[],
): RuleForm<Values> {
  const {control, handleSubmit, reset, watch} = useForm<Values>({
    values: storedValues,
    // A window added from this form changes `storedValues`, which must not erase typed input.
    resetOptions: {keepDirtyValues: true},
    mode: 'onChange',
  });
  const values = watch();
  const edits = toEdits(values);
  const submitChange = useSubmitChange();
  const submitValidForm = handleSubmit(() => {
    reset(storedValues, {keepDirtyValues: false});
    submitChange(edits);
  });
  return {
    control,
    values,
    isDirty: JSON.stringify(values) !== JSON.stringify(storedValues),
    plan: useChangePlan(edits),
    submitForm: () => submitValidForm(),
  };
}
