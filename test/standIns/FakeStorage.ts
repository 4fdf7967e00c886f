import type {KeyValueStorage} from '../../src/shared/native/keyValueStorage';

/** The disk. It outlives a process, which reaches it through `connect`. */
export class FakeStorage {
  failReads = false;
  failWrites = false;
  /** While set, writes wait for `commitHeldWrites`, so a kill can land in the middle of one. */
  holdWrites = false;
  bytesWritten = 0;
  private heldWrites: Array<() => void> = [];

  constructor(readonly entries: Record<string, string> = {}) {}

  /** A write that has not committed when `isAlive` turns false is lost. */
  connect(isAlive: () => boolean): KeyValueStorage {
    return {
      getMany: async keys => {
        if (this.failReads) {
          throw new Error('Simulated read failure');
        }
        return Object.fromEntries(keys.map(key => [key, this.entries[key] ?? null]));
      },
      setMany: async entries => {
        if (this.holdWrites) {
          await new Promise<void>(resolve => this.heldWrites.push(resolve));
        }
        if (this.failWrites) {
          throw new Error('Simulated write failure');
        }
        if (isAlive()) {
          Object.assign(this.entries, entries);
          this.bytesWritten += new TextEncoder().encode(
            Object.entries(entries).flat().join(''),
          ).length;
        }
      },
    };
  }

  commitHeldWrites(): void {
    this.heldWrites.splice(0).forEach(commit => commit());
  }
}
