import {nanoid} from '@reduxjs/toolkit';
import {useState} from 'react';
import {type Control, useForm} from 'react-hook-form';
import {selectInstalledGuardedApps} from '../../../entities/GuardedApp';
import {SCHEDULE_PRESETS, scheduleSaved} from '../../../entities/Schedule';
import type {ChangePlan} from '../../../features/Loosening';
import {useChangePlan, useSubmitChange} from '../../../features/Loosening/ui';
import {useAppSelector} from '../../../shared/store/hooks';
import {useCloseScreen} from '../../../shared/ui';
import {
  hasSameValues,
  parseScheduleForm,
  resolveScheduleForm,
  type ScheduleFormValues,
} from '../lib/scheduleForm';

interface ScheduleForm {
  control: Control<ScheduleFormValues>;
  validValues: ScheduleFormValues | undefined;
  hasUnsavedChanges: boolean;
  plan: ChangePlan;
  submitForm: () => void;
}

/** Closes the screen once the window is saved or deleted. An abandoned quiz keeps the input. */
export function useScheduleForm({
  scheduleId,
  hours,
  packageName,
}: RouteParams['ScheduleEditor']): ScheduleForm {
  const [id] = useState(() => scheduleId ?? nanoid());
  const [submittedValues, setSubmittedValues] = useState<ScheduleFormValues>();
  const stored = useAppSelector(state => state.schedules.find(schedule => schedule.id === id));
  const apps = useAppSelector(selectInstalledGuardedApps);
  const submitChange = useSubmitChange();
  const {control, formState, handleSubmit, watch} = useForm<ScheduleFormValues>({
    defaultValues: stored ?? {
      ...(hours ?? SCHEDULE_PRESETS.work),
      packageNames: packageName ? [packageName] : apps.map(app => app.packageName).sort(),
    },
    resolver: resolveScheduleForm,
    mode: 'onTouched',
  });
  const validValues = parseScheduleForm(watch()).values;
  const isChanged = validValues && !(stored && hasSameValues(stored, validValues));
  const edits = isChanged ? [scheduleSaved({id, ...validValues})] : [];

  const isSaved =
    stored !== undefined && submittedValues !== undefined && hasSameValues(stored, submittedValues);
  const isDeleted = scheduleId !== undefined && stored === undefined;
  useCloseScreen(isSaved || isDeleted);

  const submitValidForm = handleSubmit(values => {
    setSubmittedValues(values);
    if (edits.length > 0) {
      submitChange(edits);
    }
  });
  return {
    control,
    validValues,
    hasUnsavedChanges: formState.isDirty && !isSaved && !isDeleted,
    plan: useChangePlan(edits),
    submitForm: () => submitValidForm(),
  };
}
