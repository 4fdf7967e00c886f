import {describe, expect, it} from '@jest/globals';
import {MINUTE_MS, SECOND_MS} from '../../../src/shared/lib/time';
import {flushMicrotasks} from '../../standIns/flushMicrotasks';
import {LAUNCHER_PACKAGE} from '../../standIns/phoneState';
import {createGuardingDriver, getLogCodes, unlockApp} from '../support/drivers';

async function createDriverWithFailedWrite() {
  const driver = await createGuardingDriver();
  driver.phone.storage.failWrites = true;
  driver.guardApp('y', 5);
  await flushMicrotasks();
  return driver;
}

describe('a failed write', () => {
  it('is retried without another change', async () => {
    const driver = await createDriverWithFailedWrite();
    await driver.phone.advanceTime(MINUTE_MS);
    driver.phone.storage.failWrites = false;
    await driver.phone.advanceTime(5 * SECOND_MS);
    await driver.restartProcess();
    expect(Object.keys(driver.state.guardedApps)).toEqual(['x', 'y']);
  });

  it('sets writeFailed until a retry succeeds', async () => {
    const driver = await createDriverWithFailedWrite();
    expect(driver.state.storageStatus.writeFailed).toBe(true);
    driver.phone.storage.failWrites = false;
    await driver.phone.advanceTime(5 * SECOND_MS);
    expect(driver.state.storageStatus.writeFailed).toBe(false);
  });

  it('is logged once for all its retries', async () => {
    const driver = await createDriverWithFailedWrite();
    await driver.phone.advanceTime(MINUTE_MS);
    expect(getLogCodes(driver).filter(code => code === 'writeFailed')).toHaveLength(1);
  });

  it('leaves the unsaved rule in force', async () => {
    const {phone} = await createDriverWithFailedWrite();
    phone.openApp('y');
    expect(phone.bridge.wall?.packageName).toBe('y');
  });

  it('neither loses nor doubles the time charged meanwhile', async () => {
    const driver = await createGuardingDriver();
    unlockApp(driver, 'x');
    for (const failWrites of [false, true, false]) {
      driver.phone.storage.failWrites = failWrites;
      await driver.phone.advanceTime(MINUTE_MS);
    }
    await driver.restartProcess();
    expect(driver.state.grants.x?.remainingMs).toBe(2 * MINUTE_MS);
  });
});

describe('autosave', () => {
  it('writes a change that was made during another write', async () => {
    const driver = await createGuardingDriver();
    const {storage} = driver.phone;
    storage.holdWrites = true;
    driver.guardApp('y', 5);
    driver.guardApp('z', 5);
    storage.holdWrites = false;
    storage.commitHeldWrites();
    await flushMicrotasks();
    await driver.restartProcess();
    expect(Object.keys(driver.state.guardedApps)).toEqual(['x', 'y', 'z']);
  });

  it('saves the exact countdown when the user leaves the app', async () => {
    const driver = await createGuardingDriver();
    unlockApp(driver, 'x');
    await driver.phone.advanceTime(6500);
    driver.phone.openApp(LAUNCHER_PACKAGE);
    await flushMicrotasks();
    await driver.restartProcess();
    expect(driver.state.grants.x?.remainingMs).toBe(5 * MINUTE_MS - 6500);
  });

  it('applies the journal once over repeated restarts', async () => {
    const driver = await createGuardingDriver();
    unlockApp(driver, 'x');
    await driver.phone.advanceTime(MINUTE_MS);
    await driver.restartProcess();
    await flushMicrotasks();
    await driver.restartProcess();
    expect(driver.state.grants.x?.remainingMs).toBe(4 * MINUTE_MS);
  });

  it('writes under 10 KB for a minute of guarded use', async () => {
    const driver = await createGuardingDriver();
    unlockApp(driver, 'x');
    await flushMicrotasks();
    driver.phone.storage.bytesWritten = 0;
    await driver.phone.advanceTime(MINUTE_MS);
    expect(driver.phone.storage.bytesWritten).toBeLessThan(10_000);
  });
});
