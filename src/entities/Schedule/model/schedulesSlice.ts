import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {createIntegerSchema} from '../../../shared/lib/integerRange';
import {z} from '../../../shared/lib/zod';
import {appRemoved} from '../../GuardedApp';

export const timeOfDaySchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

const scheduleSchema = z.object({
  id: z.string(),
  /** The days on which the window starts; 0 is Sunday. */
  days: z.array(createIntegerSchema({min: 0, max: 6})),
  start: timeOfDaySchema,
  /** Exclusive. An end at or before the start falls on the next day. */
  end: timeOfDaySchema,
  packageNames: z.array(z.string()),
});

export const schedulesSchema = z.array(scheduleSchema);

/** A window of guarded hours. */
export type Schedule = z.infer<typeof scheduleSchema>;

function setLink(schedule: Schedule, packageName: string, linked: boolean): void {
  if (schedule.packageNames.includes(packageName) !== linked) {
    schedule.packageNames = linked
      ? [...schedule.packageNames, packageName]
      : schedule.packageNames.filter(name => name !== packageName);
  }
}

export const schedulesSlice = createSlice({
  name: 'schedules',
  initialState: [] as Schedule[],
  reducers: {
    scheduleSaved(schedules, {payload}: PayloadAction<Schedule>) {
      const index = schedules.findIndex(({id}) => id === payload.id);
      schedules[index === -1 ? schedules.length : index] = payload;
    },
    scheduleDeleted: (schedules, {payload}: PayloadAction<{id: string}>) =>
      schedules.filter(({id}) => id !== payload.id),
    scheduleLinkSet(
      schedules,
      {payload}: PayloadAction<{id: string; packageName: string; linked: boolean}>,
    ) {
      const schedule = schedules.find(({id}) => id === payload.id);
      if (schedule) {
        setLink(schedule, payload.packageName, payload.linked);
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(appRemoved, (schedules, {payload}) => {
      schedules.forEach(schedule => setLink(schedule, payload.packageName, false));
    }),
});

export const {scheduleSaved, scheduleDeleted, scheduleLinkSet} = schedulesSlice.actions;
