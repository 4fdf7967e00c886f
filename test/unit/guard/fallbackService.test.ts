import {describe, expect, it, jest} from '@jest/globals';
import {refreshPermissions} from '../../../src/entities/Device';
import {consentWithdrawn} from '../../../src/entities/Settings';
import {MINUTE_MS, SECOND_MS} from '../../../src/shared/lib/time';
import type {AppDriver} from '../../standIns/AppDriver';
import {flushMicrotasks} from '../../standIns/flushMicrotasks';
import {createGuardingDriver, getLogCodes} from '../support/drivers';

const RUNNING = {hasNotification: true, usagePolling: true};
const STOPPED = {hasNotification: false, usagePolling: false};

function getServiceState({phone}: AppDriver) {
  return {
    hasNotification: phone.bridge.notification !== null,
    usagePolling: phone.state.nativeConfig.usagePolling,
  };
}

async function createFallbackDriver() {
  const driver = await createGuardingDriver();
  driver.phone.setPermission('service', false);
  return driver;
}

describe("the fallback's foreground service", () => {
  it('does not run while the accessibility service is on', async () => {
    expect(getServiceState(await createGuardingDriver())).toEqual(STOPPED);
  });

  it('starts when the accessibility service turns off', async () => {
    expect(getServiceState(await createFallbackDriver())).toEqual(RUNNING);
  });

  it('starts again in a new process', async () => {
    const driver = await createFallbackDriver();
    await driver.restartProcess();
    expect(getServiceState(driver)).toEqual(RUNNING);
  });

  it.each([
    {permission: 'service', granted: true},
    {permission: 'usage', granted: false},
    {permission: 'overlay', granted: false},
  ] as const)('stops when $permission becomes $granted', async ({permission, granted}) => {
    const driver = await createFallbackDriver();
    driver.phone.setPermission(permission, granted);
    expect(getServiceState(driver)).toEqual(STOPPED);
  });

  it('stops when consent is withdrawn', async () => {
    const driver = await createFallbackDriver();
    driver.requestEdits(consentWithdrawn());
    expect(getServiceState(driver)).toEqual(STOPPED);
  });

  it('is not started again by foreground events or wake-ups', async () => {
    const {phone} = await createFallbackDriver();
    const startService = jest.spyOn(phone.bridge, 'startForegroundService');
    phone.openApp('x');
    await phone.advanceTime(5 * MINUTE_MS);
    expect(startService).not.toHaveBeenCalled();
  });

  it('logs a start that Android refuses', async () => {
    const driver = await createGuardingDriver();
    jest.spyOn(driver.phone.bridge, 'startForegroundService').mockResolvedValueOnce(false);
    driver.phone.setPermission('service', false);
    await flushMicrotasks();
    expect(getLogCodes(driver)).toContain('fallbackRefused');
  });

  it('repeats a refused start when the permissions are read again', async () => {
    const driver = await createGuardingDriver();
    jest.spyOn(driver.phone.bridge, 'startForegroundService').mockResolvedValueOnce(false);
    driver.phone.setPermission('service', false);
    driver.dispatch(refreshPermissions());
    expect(getServiceState(driver)).toEqual(RUNNING);
  });

  it('is not needed for the wall', async () => {
    const {phone} = await createGuardingDriver();
    jest.spyOn(phone.bridge, 'startForegroundService').mockRejectedValue(new Error('Refused'));
    phone.setPermission('service', false);
    phone.openApp('x');
    await phone.advanceTime(3 * SECOND_MS);
    expect(phone.bridge.wall?.packageName).toBe('x');
  });
});
