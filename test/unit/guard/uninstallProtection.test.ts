import {describe, expect, it} from '@jest/globals';
import {protectionSet} from '../../../src/entities/Settings';
import {MINUTE_MS} from '../../../src/shared/lib/time';
import {createGuardingDriver} from '../support/drivers';

async function createDriverAtUninstallWall() {
  const driver = await createGuardingDriver();
  driver.requestEdits(protectionSet(true));
  driver.phone.openSettingsPage('appInfo');
  return driver;
}

describe('uninstall protection', () => {
  it('covers the page again 60 s after a pass, without an event', async () => {
    const driver = await createDriverAtUninstallWall();
    driver.passQuiz();
    await driver.phone.advanceTime(MINUTE_MS - 1);
    expect(driver.phone.bridge.wall).toBeNull();
    await driver.phone.advanceTime(1);
    expect(driver.phone.bridge.wall?.reason).toBe('uninstall');
  });

  it('extends a pass in Settings to the installer', async () => {
    const driver = await createDriverAtUninstallWall();
    driver.passQuiz();
    driver.phone.openApp('com.android.packageinstaller');
    driver.phone.bridge.settingsScreenMatched.emit({kind: 'uninstall'});
    expect(driver.phone.bridge.wall).toBeNull();
  });

  it('gives no extra time for a clock set back', async () => {
    const driver = await createDriverAtUninstallWall();
    driver.passQuiz();
    driver.phone.setLocalTime('2027-01-10T08:00:00');
    await driver.phone.advanceTime(MINUTE_MS);
    expect(driver.phone.bridge.wall?.reason).toBe('uninstall');
  });

  it('hides the wall when the page stops matching', async () => {
    const {phone} = await createDriverAtUninstallWall();
    phone.bridge.settingsScreenMatched.emit({kind: 'none'});
    expect(phone.bridge.wall).toBeNull();
  });

  it('grants no app time for a pass', async () => {
    const driver = await createDriverAtUninstallWall();
    driver.passQuiz();
    expect(driver.state.grants).toEqual({});
  });
});
