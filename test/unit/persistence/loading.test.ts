import {describe, expect, it, jest} from '@jest/globals';
import {createRuntime} from '../../../src/app/createRuntime';
import {consentDeclined} from '../../../src/entities/Settings';
import {MINUTE_MS} from '../../../src/shared/lib/time';
import type {FakePhone} from '../../standIns/FakePhone';
import {readSampleBankAsset} from '../../standIns/sampleBank';
import {createSeededRandom} from '../../standIns/seededRandom';
import {createGuardingDriver} from '../support/drivers';

const NEWER_ENTRY = JSON.stringify({version: 2, data: {unknown: true}});

/** A new process on `phone` that has not started loading. */
function spawnRuntime(phone: FakePhone) {
  const platform = phone.spawnProcess();
  return {
    getMany: jest.spyOn(platform.storage, 'getMany'),
    setMany: jest.spyOn(platform.storage, 'setMany'),
    configure: jest.spyOn(platform.bridge, 'configure'),
    ...createRuntime({
      ...platform,
      random: createSeededRandom(1),
      readBankAsset: readSampleBankAsset,
    }),
  };
}

describe('before loading ends', () => {
  it('nothing is written', async () => {
    const {phone} = await createGuardingDriver();
    const {store, start, getMany, setMany} = spawnRuntime(phone);
    getMany.mockReturnValue(new Promise(() => {}));
    start();
    store.dispatch(consentDeclined());
    await phone.advanceTime(MINUTE_MS);
    expect(setMany).not.toHaveBeenCalled();
  });
});

describe.each<{name: string; phase: string; breakStorage: (phone: FakePhone) => unknown}>([
  {
    name: 'a failed read',
    phase: 'unreadable',
    breakStorage: ({storage}) => (storage.failReads = true),
  },
  {
    name: 'a slice of a newer format',
    phase: 'newerFormat',
    breakStorage: ({storage}) => (storage.entries.budget = NEWER_ENTRY),
  },
  {
    name: 'a journal of a newer format',
    phase: 'newerFormat',
    breakStorage: ({storage}) => (storage.entries.journal = NEWER_ENTRY),
  },
  {
    name: 'a damaged slice with a backup of a newer format',
    phase: 'newerFormat',
    breakStorage: ({storage}) =>
      Object.assign(storage.entries, {budget: '{', 'budget.backup': NEWER_ENTRY}),
  },
])('$name', ({phase, breakStorage}) => {
  async function startOnBrokenStorage() {
    const {phone} = await createGuardingDriver();
    breakStorage(phone);
    const runtime = spawnRuntime(phone);
    await runtime.start();
    return {...runtime, phone};
  }

  it(`is reported as ${phase}`, async () => {
    const {store} = await startOnBrokenStorage();
    expect(store.getState().storageStatus.phase).toBe(phase);
  });

  it('is never overwritten', async () => {
    const {store, setMany, phone} = await startOnBrokenStorage();
    store.dispatch(consentDeclined());
    await phone.advanceTime(MINUTE_MS);
    expect(setMany).not.toHaveBeenCalled();
  });

  it('calls neither ready() nor configure(), so the native cover stays', async () => {
    const {store, configure, phone} = await startOnBrokenStorage();
    store.dispatch(consentDeclined());
    expect(phone.bridge.isReady).toBe(false);
    expect(configure).not.toHaveBeenCalled();
  });
});

describe('a read failure that ends', () => {
  it('is retried once without the user', async () => {
    const {phone} = await createGuardingDriver();
    const {store, start, getMany} = spawnRuntime(phone);
    getMany.mockRejectedValueOnce(new Error('Database is locked'));
    await start();
    expect(Object.keys(store.getState().guardedApps)).toEqual(['x']);
  });

  it('lets a later retry start the guard with the stored rules', async () => {
    const {phone} = await createGuardingDriver();
    const {start} = spawnRuntime(phone);
    phone.storage.failReads = true;
    await start();
    phone.openApp('x');
    phone.storage.failReads = false;
    await start();
    expect(phone.bridge.wall?.packageName).toBe('x');
  });
});
