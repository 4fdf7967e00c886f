import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MINUTE_MS} from '../../../shared/lib/time';
import {z} from '../../../shared/lib/zod';
import {dayEnded, timeCharged} from '../../DailyUsage';
import {packageChanged} from '../../Device';
import {appEdited, appRemoved} from '../../GuardedApp';

export const grantsSchema = z.record(
  z.string(),
  z.object({remainingMs: z.number().check(z.gte(0)), grantedAt: z.number()}),
);

/** Time bought by passed quizzes, by package name. */
export type Grants = z.infer<typeof grantsSchema>;

export const grantsSlice = createSlice({
  name: 'grants',
  initialState: {} as Grants,
  reducers: {
    grantIssued(
      grants,
      {payload}: PayloadAction<{packageName: string; minutes: number; grantedAt: number}>,
    ) {
      grants[payload.packageName] = {
        remainingMs: payload.minutes * MINUTE_MS,
        grantedAt: payload.grantedAt,
      };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(timeCharged, (grants, {payload}) => {
        const grant = grants[payload.packageName];
        if (grant) {
          grant.remainingMs = Math.max(0, grant.remainingMs - payload.elapsedMs);
        }
      })
      .addCase(appEdited, (grants, {payload}) => {
        const grant = grants[payload.packageName];
        if (payload.enabled === false) {
          delete grants[payload.packageName];
        } else if (grant && payload.minutesPerPass !== undefined) {
          grant.remainingMs = Math.min(grant.remainingMs, payload.minutesPerPass * MINUTE_MS);
        }
      })
      .addCase(appRemoved, (grants, {payload}) => {
        delete grants[payload.packageName];
      })
      .addCase(packageChanged, (grants, {payload}) => {
        if (!payload.installed) {
          delete grants[payload.packageName];
        }
      })
      .addCase(dayEnded, () => ({})),
});

export const {grantIssued} = grantsSlice.actions;

export function getGrantRemainingMs(grants: Grants, packageName: string): number {
  return grants[packageName]?.remainingMs ?? 0;
}
