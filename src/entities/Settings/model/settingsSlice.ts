import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {createIntegerSchema, type IntegerRange} from '../../../shared/lib/integerRange';
import {z} from '../../../shared/lib/zod';

export const SHEMA_INTERVAL_RANGE: IntegerRange = {min: 15, max: 240};

export const settingsSchema = z.object({
  disclosureAcceptedAt: z.nullable(z.number()),
  /** Whether the user has ever agreed or declined; until then the app opens on the disclosure. */
  disclosureAnswered: z.boolean(),
  uninstallProtection: z.boolean(),
  shemaEnabled: z.boolean(),
  shemaIntervalMin: createIntegerSchema(SHEMA_INTERVAL_RANGE),
});

export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = {
  disclosureAcceptedAt: null,
  disclosureAnswered: false,
  uninstallProtection: false,
  shemaEnabled: false,
  shemaIntervalMin: 60,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    consentGiven(settings, {payload}: PayloadAction<{wallMs: number}>) {
      settings.disclosureAcceptedAt = payload.wallMs;
      settings.disclosureAnswered = true;
    },
    consentDeclined(settings) {
      settings.disclosureAnswered = true;
    },
    consentWithdrawn(settings) {
      settings.disclosureAcceptedAt = null;
    },
    protectionSet(settings, {payload}: PayloadAction<boolean>) {
      settings.uninstallProtection = payload;
    },
    shemaEnabledSet(settings, {payload}: PayloadAction<boolean>) {
      settings.shemaEnabled = payload;
    },
    shemaIntervalSet(settings, {payload}: PayloadAction<number>) {
      settings.shemaIntervalMin = payload;
    },
  },
});

export const {
  consentGiven,
  consentDeclined,
  consentWithdrawn,
  protectionSet,
  shemaEnabledSet,
  shemaIntervalSet,
} = settingsSlice.actions;

export function selectHasConsent({settings}: {settings: Settings}): boolean {
  return settings.disclosureAcceptedAt !== null;
}
