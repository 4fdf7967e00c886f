import {createAction} from '@reduxjs/toolkit';
import type {Charge} from '../../entities/DailyUsage';
import type {z} from '../../shared/lib/zod';
import type {KeyValueStorage} from '../../shared/native/keyValueStorage';
import {
  decodeEntry,
  getBackupKey,
  JOURNAL_KEY,
  journalSchema,
  SLICE_NAMES,
  SLICE_SCHEMAS,
  type SliceName,
  type StoredSlices,
} from './storedFormat';

export interface LoadedState {
  /** A slice that is absent here keeps its initial state. */
  slices: Partial<StoredSlices>;
  journal: Charge | null;
  /** The slices that had no valid primary entry, and must be written again. */
  unsavedSlices: SliceName[];
  /** The raw text of each entry that failed validation, by key. */
  damagedEntries: Record<string, string>;
}

export const stateLoaded = createAction<LoadedState>('persistence/stateLoaded');

/** Reads and validates the stored state, writing nothing. Rejects when a read fails. */
export async function loadState(storage: KeyValueStorage): Promise<LoadedState> {
  const entries = await storage.getMany([...SLICE_NAMES, JOURNAL_KEY]);
  const slices: Partial<StoredSlices> = {};
  const damagedEntries: Record<string, string> = {};

  function decodeKey<Data>(key: string, schema: z.ZodMiniType<Data>): Data | undefined {
    const text = entries[key];
    if (typeof text !== 'string') {
      return undefined;
    }
    const data = decodeEntry(text, schema);
    if (data === undefined) {
      damagedEntries[key] = text;
    }
    return data;
  }

  function loadSlice(name: SliceName, key: string): void {
    const data = decodeKey<unknown>(key, SLICE_SCHEMAS[name]);
    if (data !== undefined) {
      Object.assign(slices, {[name]: data});
    }
  }

  SLICE_NAMES.forEach(name => loadSlice(name, name));
  const unsavedSlices = SLICE_NAMES.filter(name => !(name in slices));
  if (unsavedSlices.length > 0) {
    Object.assign(entries, await storage.getMany(unsavedSlices.map(getBackupKey)));
    unsavedSlices.forEach(name => loadSlice(name, getBackupKey(name)));
  }
  const journal = decodeKey(JOURNAL_KEY, journalSchema) ?? null;

  const isLost = (name: SliceName): boolean =>
    !(name in slices) && (name in damagedEntries || getBackupKey(name) in damagedEntries);
  if (unsavedSlices.some(isLost)) {
    slices.recovery = 'reset';
    unsavedSlices.push('recovery');
  } else if (unsavedSlices.some(name => name in slices) || JOURNAL_KEY in damagedEntries) {
    slices.recovery ??= 'restored';
    unsavedSlices.push('recovery');
  }
  return {slices, journal, unsavedSlices, damagedEntries};
}
