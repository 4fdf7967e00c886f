import {describe, expect, it} from '@jest/globals';
import {consentWithdrawn, shemaEnabledSet, shemaIntervalSet} from '../../../src/entities/Settings';
import {MINUTE_MS} from '../../../src/shared/lib/time';
import {DIALER_PACKAGE} from '../../standIns/phoneState';
import {createGuardingDriver} from '../support/drivers';

const HOUR_MS = 60 * MINUTE_MS;

async function createRemindingDriver() {
  const driver = await createGuardingDriver();
  driver.dispatch(shemaEnabledSet(true));
  return driver;
}

describe('the Shema reminder', () => {
  it('is off by default', async () => {
    const {phone} = await createGuardingDriver();
    await phone.advanceTime(5 * HOUR_MS);
    expect(phone.bridge.overlays).toEqual([]);
  });

  it('shows every 60 minutes by default', async () => {
    const {phone} = await createRemindingDriver();
    const startMs = phone.clock.state.monotonicMs;
    await phone.advanceTime(2.5 * HOUR_MS);
    expect(phone.bridge.overlays).toMatchObject([
      {kind: 'shema', shownAtMonotonicMs: startMs + HOUR_MS},
      {kind: 'shema', shownAtMonotonicMs: startMs + 2 * HOUR_MS},
    ]);
  });

  it('follows a changed interval', async () => {
    const driver = await createRemindingDriver();
    driver.requestEdits(shemaIntervalSet(15));
    await driver.phone.advanceTime(HOUR_MS);
    expect(driver.phone.bridge.overlays).toHaveLength(4);
  });

  it('writes the Name as ה׳ in both places', async () => {
    const {phone} = await createRemindingDriver();
    await phone.advanceTime(HOUR_MS);
    expect(phone.bridge.overlays[0]?.text.match(/ה׳/g)).toHaveLength(2);
  });

  it('neither shows nor asks for a wake-up while the screen is off', async () => {
    const {phone} = await createRemindingDriver();
    phone.setScreenOn(false);
    await phone.advanceTime(5 * HOUR_MS);
    expect(phone.bridge.overlays).toEqual([]);
    expect(phone.wakeUpCount).toBe(0);
  });

  it('shows once for all the intervals that passed with the screen off', async () => {
    const {phone} = await createRemindingDriver();
    phone.setScreenOn(false);
    await phone.advanceTime(5 * HOUR_MS);
    phone.setScreenOn(true);
    await phone.advanceTime(30 * MINUTE_MS);
    expect(phone.bridge.overlays).toHaveLength(1);
  });

  it('does not show over the dialler', async () => {
    const {phone} = await createRemindingDriver();
    phone.openApp(DIALER_PACKAGE);
    await phone.advanceTime(2 * HOUR_MS);
    expect(phone.bridge.overlays).toEqual([]);
  });

  it('waits for the end of a call that runs in the background', async () => {
    const {phone} = await createRemindingDriver();
    phone.state.callActive = true;
    await phone.advanceTime(1.5 * HOUR_MS);
    expect(phone.bridge.overlays).toEqual([]);
    phone.state.callActive = false;
    await phone.advanceTime(MINUTE_MS);
    expect(phone.bridge.overlays).toHaveLength(1);
  });

  it('does not show over the wall, which has the verse', async () => {
    const {phone} = await createRemindingDriver();
    phone.openApp('x');
    await phone.advanceTime(HOUR_MS);
    expect(phone.bridge.overlays).toEqual([]);
  });

  it('ignores a clock set forward', async () => {
    const {phone} = await createRemindingDriver();
    phone.setLocalTime('2027-01-10T18:00:00');
    expect(phone.bridge.overlays).toEqual([]);
  });

  it('stops when consent is withdrawn', async () => {
    const driver = await createRemindingDriver();
    driver.requestEdits(consentWithdrawn());
    await driver.phone.advanceTime(2 * HOUR_MS);
    expect(driver.phone.bridge.overlays).toEqual([]);
  });
});
