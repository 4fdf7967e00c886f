import {describe, expect, it} from '@jest/globals';
import {loadState} from '../../../src/app/persistence/loadState';
import {getCooldownRemainingMs} from '../../../src/entities/Quiz';
import storedEntries from '../../fixtures/storage-v1.json';
import {AppDriver} from '../../standIns/AppDriver';
import {FakeClock} from '../../standIns/FakeClock';
import {FakePhone} from '../../standIns/FakePhone';
import {FakeStorage} from '../../standIns/FakeStorage';
import {createPhoneState} from '../../standIns/phoneState';
import {readSampleBankAsset} from '../../standIns/sampleBank';
import {createSeededRandom} from '../../standIns/seededRandom';

// The fixture is data as users have it. When a test here fails, add a migration: never edit it.

const CLOCK_AT_LAST_WRITE = {
  wallMs: 1799654468000,
  monotonicMs: 46868000,
  bootCount: 1,
  zone: 'Asia/Jerusalem',
};

function createStorage(): FakeStorage {
  return new FakeStorage(
    Object.fromEntries(
      Object.entries(storedEntries).map(([key, entry]) => [key, JSON.stringify(entry)]),
    ),
  );
}

async function startOnStoredData(): Promise<AppDriver> {
  const clock = new FakeClock({...CLOCK_AT_LAST_WRITE});
  const phone = new FakePhone(createPhoneState([]), clock, createStorage());
  const driver = new AppDriver(phone, readSampleBankAsset, createSeededRandom(1));
  await driver.restartProcess();
  return driver;
}

describe('stored data of format 1', () => {
  it('loads every value of every entry', async () => {
    const {slices, journal} = await loadState(createStorage().connect(() => true));
    expect({...slices, journal}).toMatchObject(
      Object.fromEntries(Object.entries(storedEntries).map(([key, {data}]) => [key, data])),
    );
  });

  it("resumes with the journal's 8 s charged", async () => {
    expect((await startOnStoredData()).state).toMatchObject({
      grants: {x: {remainingMs: 232_000}},
      budget: {usedMsToday: 68_000},
      today: {usedMsByPackage: {x: 68_000}},
    });
  });

  it('resumes the cooldown', async () => {
    const {state} = await startOnStoredData();
    expect(getCooldownRemainingMs(state.cooldown, CLOCK_AT_LAST_WRITE)).toBe(22_000);
  });
});
