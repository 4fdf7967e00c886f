import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {createIntegerSchema, type IntegerRange} from '../../../shared/lib/integerRange';
import {z} from '../../../shared/lib/zod';
import {appsListed, packageChanged} from '../../Device';

export const MINUTES_PER_PASS_RANGE: IntegerRange = {min: 1, max: 120};
export const DEFAULT_MINUTES_PER_PASS = 5;

const guardedAppSchema = z.object({
  packageName: z.string(),
  label: z.string(),
  minutesPerPass: createIntegerSchema(MINUTES_PER_PASS_RANGE),
  enabled: z.boolean(),
  addedAt: z.number(),
  /** An uninstalled app is hidden but kept, so that reinstalling it restores its rules. */
  installed: z.boolean(),
});

export const guardedAppsSchema = z.record(z.string(), guardedAppSchema);

export type GuardedApp = z.infer<typeof guardedAppSchema>;

type AppEdit = Pick<GuardedApp, 'packageName'> &
  Partial<Pick<GuardedApp, 'minutesPerPass' | 'enabled'>>;

export const guardedAppsSlice = createSlice({
  name: 'guardedApps',
  initialState: {} as Record<string, GuardedApp>,
  reducers: {
    appAdded(apps, {payload}: PayloadAction<Omit<GuardedApp, 'enabled' | 'installed'>>) {
      apps[payload.packageName] ??= {...payload, enabled: true, installed: true};
    },
    appEdited(apps, {payload}: PayloadAction<AppEdit>) {
      const app = apps[payload.packageName];
      if (app) {
        Object.assign(app, payload);
      }
    },
    appRemoved(apps, {payload}: PayloadAction<{packageName: string}>) {
      delete apps[payload.packageName];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(packageChanged, (apps, {payload}) => {
        const app = apps[payload.packageName];
        if (app) {
          app.installed = payload.installed;
        }
      })
      .addCase(appsListed, (apps, {payload}) => {
        for (const app of Object.values(apps)) {
          const listedApp = payload[app.packageName];
          app.installed = listedApp !== undefined;
          app.label = listedApp?.label ?? app.label;
        }
      }),
});

export const {appAdded, appEdited, appRemoved} = guardedAppsSlice.actions;
