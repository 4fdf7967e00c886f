import {afterEach, describe, expect, it, jest} from '@jest/globals';
import {shemaEnabledSet} from '../../../src/entities/Settings';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../../src/shared/lib/time';
import {FakeBridge} from '../../standIns/FakeBridge';
import {readSampleBankAsset} from '../../standIns/sampleBank';
import {createGuardingDriver, getLogCodes, unlockApp} from '../support/drivers';

function throwError(): never {
  throw new Error('Simulated failure');
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('an error in one event', () => {
  it('is logged', async () => {
    const driver = await createGuardingDriver();
    jest.spyOn(driver.phone.bridge, 'getPermissionState').mockImplementationOnce(throwError);
    driver.phone.bridge.permissionsChanged.emit();
    expect(getLogCodes(driver)).toContain('guardFailed');
  });

  it('does not affect the next event', async () => {
    const {phone} = await createGuardingDriver();
    jest.spyOn(phone.bridge, 'getPermissionState').mockImplementationOnce(throwError);
    phone.bridge.permissionsChanged.emit();
    phone.openApp('x');
    expect(phone.bridge.wall?.packageName).toBe('x');
  });

  it('covers the app when the system packages cannot be read', async () => {
    const {phone} = await createGuardingDriver();
    jest.spyOn(phone.bridge, 'getSystemPackages').mockImplementation(throwError);
    phone.openApp('x');
    expect(phone.bridge.wall?.packageName).toBe('x');
  });

  it('covers the app when the bank cannot be read', async () => {
    const readBankAsset = jest.fn(readSampleBankAsset);
    const {phone} = await createGuardingDriver({readBankAsset});
    readBankAsset.mockImplementation(throwError);
    phone.openApp('x');
    expect(phone.bridge.wall?.packageName).toBe('x');
  });

  it('retries a failed showWall without another event', async () => {
    const {phone} = await createGuardingDriver();
    jest.spyOn(phone.bridge, 'showWall').mockImplementationOnce(throwError);
    phone.openApp('x');
    await phone.advanceTime(2 * SECOND_MS);
    expect(phone.bridge.wall?.packageName).toBe('x');
  });

  it('ends the grant although its notice failed', async () => {
    const driver = await createGuardingDriver({minutesPerPass: 2});
    jest.spyOn(driver.phone.bridge, 'showNotice').mockImplementation(throwError);
    unlockApp(driver, 'x');
    await driver.phone.advanceTime(2 * MINUTE_MS + 2 * SECOND_MS);
    expect(driver.phone.bridge.wall?.packageName).toBe('x');
  });
});

describe('an error while the guard starts', () => {
  it.each(['getSystemPackages', 'getForegroundPackage'] as const)(
    'in %s does not keep the guard from starting',
    async method => {
      const driver = await createGuardingDriver();
      jest.spyOn(FakeBridge.prototype, method).mockImplementationOnce(throwError);
      await driver.restartProcess();
      driver.phone.openApp('x');
      expect(driver.phone.bridge.wall?.packageName).toBe('x');
    },
  );
});

describe('deadlines', () => {
  it('use no JavaScript timer for a cooldown, a grant, a write retry, a reminder or midnight', async () => {
    const timers = (['setTimeout', 'setInterval', 'setImmediate'] as const).map(name =>
      jest.spyOn(globalThis, name),
    );
    const driver = await createGuardingDriver({minutesPerPass: 1});
    const {phone} = driver;
    driver.dispatch(shemaEnabledSet(true));
    phone.openApp('x');
    phone.storage.failWrites = true;
    driver.answerQuestion(false);
    await phone.advanceTime(30 * SECOND_MS);
    phone.storage.failWrites = false;
    driver.passQuiz();
    await phone.advanceTime(2 * MINUTE_MS);
    phone.openApp('y');
    await phone.advanceTime(DAY_MS);
    expect(timers.map(timer => timer.mock.calls.length)).toEqual([0, 0, 0]);
  });

  it('wake an idle guard only at midnight', async () => {
    const {phone} = await createGuardingDriver();
    await phone.advanceTime(DAY_MS);
    expect(phone.wakeUpCount).toBe(1);
  });

  it('charge no more than the grant after a late wake-up', async () => {
    const driver = await createGuardingDriver();
    const {clock, bridge} = driver.phone;
    unlockApp(driver, 'x');
    clock.advanceTo(clock.state.monotonicMs + 20 * MINUTE_MS);
    bridge.wakeUp.emit();
    expect(driver.state.today.usedMsByPackage).toEqual({x: 5 * MINUTE_MS});
  });
});
