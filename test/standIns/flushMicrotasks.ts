/** More turns than the longest promise chain of a storage write. */
const MICROTASK_TURNS = 20;

/** Lets pending promises settle without the cost of a timer. */
export async function flushMicrotasks(): Promise<void> {
  for (let turn = 0; turn < MICROTASK_TURNS; turn += 1) {
    await Promise.resolve();
  }
}
