import {describe, expect, it} from '@jest/globals';
import {addGuardedApp, UNDO_TIMEOUT_MS, undoAddition} from '../../../src/features/Loosening';
import {MINUTE_MS} from '../../../src/shared/lib/time';
import {createTestApp} from '../../standIns/AppDriver';
import {createGuardingDriver} from '../support/drivers';

describe('addGuardedApp', () => {
  it('guards the app at once, at five minutes a pass', async () => {
    const driver = await createGuardingDriver();
    driver.dispatch(addGuardedApp(createTestApp('y')));
    expect(driver.state.guardedApps.y).toMatchObject({enabled: true, minutesPerPass: 5});
  });

  it('keeps the minutes of an app that is already guarded', async () => {
    const driver = await createGuardingDriver({minutesPerPass: 1});
    driver.dispatch(addGuardedApp(createTestApp('x')));
    expect(driver.state.guardedApps.x?.minutesPerPass).toBe(1);
  });
});

describe('undoAddition', () => {
  it('removes the app without a quiz until the timeout', async () => {
    const driver = await createGuardingDriver();
    const addition = driver.dispatch(addGuardedApp(createTestApp('y')));
    await driver.phone.advanceTime(UNDO_TIMEOUT_MS);
    expect(driver.dispatch(undoAddition(addition))).toBe(true);
    expect(Object.keys(driver.state.guardedApps)).toEqual(['x']);
  });

  it('keeps the app after the timeout', async () => {
    const driver = await createGuardingDriver();
    const addition = driver.dispatch(addGuardedApp(createTestApp('y')));
    await driver.phone.advanceTime(UNDO_TIMEOUT_MS + 1);
    expect(driver.dispatch(undoAddition(addition))).toBe(false);
    expect(Object.keys(driver.state.guardedApps)).toEqual(['x', 'y']);
  });

  it('is not reopened by a clock set back', async () => {
    const driver = await createGuardingDriver({start: '2027-01-10T10:00:00'});
    const addition = driver.dispatch(addGuardedApp(createTestApp('y')));
    await driver.phone.advanceTime(MINUTE_MS);
    driver.phone.setLocalTime('2027-01-10T10:00:01');
    expect(driver.dispatch(undoAddition(addition))).toBe(false);
  });

  it('keeps an app that was guarded before the addition', async () => {
    const driver = await createGuardingDriver();
    await driver.phone.advanceTime(MINUTE_MS);
    const addition = driver.dispatch(addGuardedApp(createTestApp('x')));
    expect(driver.dispatch(undoAddition(addition))).toBe(false);
    expect(Object.keys(driver.state.guardedApps)).toEqual(['x']);
  });
});
