import {type Control, type FieldValues, useForm} from 'react-hook-form';
import type {RuleEdit} from '../../../entities/PendingChange';
import type {ChangePlan} from '../lib/classifyChange';
import {useChangePlan, useSubmitChange} from './useChange';

interface RuleForm<Values extends FieldValues> {
  control: Control<Values>;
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
  const {control, formState, handleSubmit, reset, watch} = useForm<Values>({
    values: storedValues,
    mode: 'onChange',
  });
  const edits = toEdits(watch());
  const submitChange = useSubmitChange();
  const submitValidForm = handleSubmit(() => {
    reset();
    submitChange(edits);
  });
  return {
    control,
    isDirty: formState.isDirty,
    plan: useChangePlan(edits),
    submitForm: () => submitValidForm(),
  };
}
