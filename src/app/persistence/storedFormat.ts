import {budgetSchema} from '../../entities/Budget';
import {chargeSchema, pastDaysSchema, todaySchema} from '../../entities/DailyUsage';
import {logSchema} from '../../entities/DiagnosticLog';
import {grantsSchema} from '../../entities/Grant';
import {guardedAppsSchema} from '../../entities/GuardedApp';
import {cooldownSchema} from '../../entities/Quiz';
import {attemptsSchema, lastAnswersSchema} from '../../entities/QuizAttempt';
import {readingSchema} from '../../entities/Reading';
import {schedulesSchema} from '../../entities/Schedule';
import {settingsSchema} from '../../entities/Settings';
import {recoverySchema} from '../../entities/StorageStatus';
import {z} from '../../shared/lib/zod';

// See docs/storage.md before changing any of these schemas.

const FORMAT_VERSION = 1;

/** Each stored slice is kept under its name, with a second copy under `getBackupKey(name)`. */
export const SLICE_SCHEMAS = {
  attempts: attemptsSchema,
  budget: budgetSchema,
  cooldown: cooldownSchema,
  grants: grantsSchema,
  guardedApps: guardedAppsSchema,
  log: logSchema,
  pastAnswers: lastAnswersSchema,
  pastDays: pastDaysSchema,
  reading: readingSchema,
  recovery: recoverySchema,
  schedules: schedulesSchema,
  settings: settingsSchema,
  today: todaySchema,
  todayAnswers: lastAnswersSchema,
};

export type SliceName = keyof typeof SLICE_SCHEMAS;
export type StoredSlices = {[Name in SliceName]: z.infer<(typeof SLICE_SCHEMAS)[Name]>};

export const SLICE_NAMES = Object.keys(SLICE_SCHEMAS) as SliceName[];

/** The time charged since the slices were last written. A running countdown writes only this. */
export const JOURNAL_KEY = 'journal';
export const journalSchema = z.nullable(chargeSchema);

const envelopeSchema = z.object({version: z.int().check(z.gte(1)), data: z.optional(z.unknown())});

export class NewerFormatError extends Error {}

export function getBackupKey(key: string): string {
  return `${key}.backup`;
}

export function getDamagedKey(key: string): string {
  return `${key}.damaged`;
}

export function encodeEntry(data: unknown): string {
  return JSON.stringify({version: FORMAT_VERSION, data});
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Returns undefined when `text` is damaged. Throws NewerFormatError for a later version. */
export function decodeEntry<Data>(text: string, schema: z.ZodMiniType<Data>): Data | undefined {
  const envelope = parseEnvelope(text);
  if (envelope && envelope.version > FORMAT_VERSION) {
    throw new NewerFormatError(`Stored format ${envelope.version} is newer than ${FORMAT_VERSION}`);
  }
  return envelope && schema.safeParse(envelope.data).data;
}
