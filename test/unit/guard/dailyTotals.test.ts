import {describe, expect, it} from '@jest/globals';
import {scheduleSaved} from '../../../src/entities/Schedule';
import {protectionSet} from '../../../src/entities/Settings';
import {DAY_MS, MINUTE_MS} from '../../../src/shared/lib/time';
import type {FakePhone} from '../../standIns/FakePhone';
import {DIALER_PACKAGE, LAUNCHER_PACKAGE} from '../../standIns/phoneState';
import {createGuardingDriver, unlockApp} from '../support/drivers';

describe('a wall exit', () => {
  it('is counted when the user leaves without a pass', async () => {
    const driver = await createGuardingDriver();
    driver.phone.openApp('x');
    driver.phone.bridge.openLauncher();
    expect(driver.state.today.wallExitCount).toBe(1);
  });

  it.each<[string, (phone: FakePhone) => void]>([
    ['the screen turning off', phone => phone.setScreenOn(false)],
    ['a call', phone => phone.openApp(DIALER_PACKAGE)],
    ['a repeated event', phone => phone.reportForeground()],
  ])('is not counted for %s', async (_name, interruptWall) => {
    const driver = await createGuardingDriver();
    driver.phone.openApp('x');
    interruptWall(driver.phone);
    expect(driver.state.today.wallExitCount).toBe(0);
  });

  it('is not counted after a pass', async () => {
    const driver = await createGuardingDriver();
    unlockApp(driver, 'x');
    driver.phone.bridge.openLauncher();
    expect(driver.state.today.wallExitCount).toBe(0);
  });

  it('is not counted for the uninstall wall', async () => {
    const driver = await createGuardingDriver();
    driver.requestEdits(protectionSet(true));
    driver.phone.openSettingsPage('appInfo');
    driver.phone.bridge.openLauncher();
    expect(driver.state.today.wallExitCount).toBe(0);
  });

  it('is not counted when the window of an app in the unfocused pane ends', async () => {
    const driver = await createGuardingDriver({start: '2027-01-10T16:59:00'});
    driver.requestEdits(
      scheduleSaved({id: 'work', days: [0], start: '09:00', end: '17:00', packageNames: ['x']}),
    );
    driver.passQuiz();
    driver.phone.openApp('z', ['x']);
    await driver.phone.advanceTime(MINUTE_MS);
    expect(driver.state.today.wallExitCount).toBe(0);
  });
});

describe('daily totals', () => {
  it('record the use, passes and wall exits of an ended day', async () => {
    const driver = await createGuardingDriver({minutesPerPass: 2});
    driver.guardApp('y', 5);
    unlockApp(driver, 'y');
    await driver.phone.advanceTime(MINUTE_MS);
    unlockApp(driver, 'x');
    await driver.phone.advanceTime(3 * MINUTE_MS);
    driver.phone.openApp(LAUNCHER_PACKAGE);
    await driver.phone.advanceTime(DAY_MS);
    expect(driver.state.pastDays).toEqual([
      {dayKey: '2027-01-10', guardedMs: 3 * MINUTE_MS, passCount: 2, wallExitCount: 1},
    ]);
  });

  it('split use at midnight', async () => {
    const driver = await createGuardingDriver({start: '2027-01-10T23:58:30'});
    unlockApp(driver, 'x');
    await driver.phone.advanceTime(2 * MINUTE_MS);
    expect(driver.state.pastDays).toMatchObject([{guardedMs: 1.5 * MINUTE_MS}]);
    expect(driver.state.today.usedMsByPackage).toEqual({});
  });

  it('end a day that passed while the process was dead', async () => {
    const driver = await createGuardingDriver();
    const {clock} = driver.phone;
    unlockApp(driver, 'x');
    await driver.phone.advanceTime(MINUTE_MS);
    clock.advanceTo(clock.state.monotonicMs + 3 * DAY_MS);
    await driver.restartProcess();
    expect(driver.state.pastDays).toMatchObject([{dayKey: '2027-01-10', guardedMs: MINUTE_MS}]);
  });
});
