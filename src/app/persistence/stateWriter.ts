import type {Charge} from '../../entities/DailyUsage';
import type {KeyValueStorage} from '../../shared/native/keyValueStorage';
import type {LoadedState} from './loadState';
import {
  encodeEntry,
  getBackupKey,
  getDamagedKey,
  JOURNAL_KEY,
  SLICE_NAMES,
  type StoredSlices,
} from './storedFormat';

/**
 * Tracks what storage lacks and writes it in one atomic call: either a snapshot of the changed
 * slices, which also empties the journal, or the journal alone.
 */
export class StateWriter {
  private savedSlices: Partial<StoredSlices> = {};
  private damagedEntries: Record<string, string> = {};
  private journal: Charge | null = null;
  private pendingWrite: 'snapshot' | 'journal' | null = null;

  constructor(private readonly storage: KeyValueStorage) {}

  hasPendingWrite(): boolean {
    return this.pendingWrite !== null;
  }

  recordLoad({slices, unsavedSlices, damagedEntries}: LoadedState): void {
    this.savedSlices = {...slices};
    unsavedSlices.forEach(name => delete this.savedSlices[name]);
    this.damagedEntries = damagedEntries;
    if (unsavedSlices.length > 0) {
      this.recordChange();
    }
  }

  recordChange(): void {
    this.pendingWrite = 'snapshot';
  }

  recordCharge({packageName, elapsedMs}: Charge): void {
    if (this.journal && this.journal.packageName !== packageName) {
      this.recordChange();
    } else {
      this.journal = {packageName, elapsedMs: (this.journal?.elapsedMs ?? 0) + elapsedMs};
      this.pendingWrite ??= 'journal';
    }
  }

  /** Calls must not overlap. After a rejection, the next call writes a snapshot. */
  async writePending(state: StoredSlices): Promise<void> {
    const isSnapshot = this.pendingWrite === 'snapshot';
    this.pendingWrite = null;
    try {
      await (isSnapshot
        ? this.writeSnapshot(state)
        : this.storage.setMany({[JOURNAL_KEY]: encodeEntry(this.journal)}));
    } catch (error) {
      this.recordChange();
      throw error;
    }
  }

  private async writeSnapshot(state: StoredSlices): Promise<void> {
    this.journal = null;
    const entries: Record<string, string> = {[JOURNAL_KEY]: encodeEntry(null)};
    for (const name of SLICE_NAMES) {
      if (state[name] !== this.savedSlices[name]) {
        entries[name] = encodeEntry(state[name]);
        entries[getBackupKey(name)] = entries[name];
      }
    }
    for (const [key, text] of Object.entries(this.damagedEntries)) {
      entries[getDamagedKey(key)] = text;
    }
    await this.storage.setMany(entries);
    this.savedSlices = state;
    this.damagedEntries = {};
  }
}
