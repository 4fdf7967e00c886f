import {describe, expect, it} from '@jest/globals';
import {budgetEdited} from '../../../src/entities/Budget';
import {i18n} from '../../../src/shared/config/i18n';
import {MINUTE_MS, SECOND_MS} from '../../../src/shared/lib/time';
import type {AppDriver} from '../../standIns/AppDriver';
import {LAUNCHER_PACKAGE} from '../../standIns/phoneState';
import {createGuardingDriver, unlockApp} from '../support/drivers';

/** Advances time, and returns each notice shown meanwhile with the seconds until it showed. */
async function collectNotices({phone}: AppDriver, durationMs: number) {
  const startMs = phone.clock.state.monotonicMs;
  phone.bridge.overlays = [];
  await phone.advanceTime(durationMs);
  return phone.bridge.overlays.map(({text, shownAtMonotonicMs}) => ({
    text,
    afterSeconds: (shownAtMonotonicMs - startMs) / SECOND_MS,
  }));
}

describe('the last-minute notice', () => {
  it('shows once, a minute before a grant ends', async () => {
    const driver = await createGuardingDriver();
    unlockApp(driver, 'x');
    expect(await collectNotices(driver, 6 * MINUTE_MS)).toEqual([
      {text: i18n.t('guard.notice.grant'), afterSeconds: 240},
    ]);
  });

  it('shows 15 s before a one-minute grant ends', async () => {
    const driver = await createGuardingDriver({minutesPerPass: 1});
    unlockApp(driver, 'x');
    expect(await collectNotices(driver, 2 * MINUTE_MS)).toEqual([
      {text: i18n.t('guard.notice.shortGrant'), afterSeconds: 45},
    ]);
  });

  it.each([5, 30])(
    'names the budget when a %i-minute grant would spend it',
    async minutesPerPass => {
      const driver = await createGuardingDriver({minutesPerPass});
      driver.requestEdits(budgetEdited({enabled: true, capMinutes: 5}));
      unlockApp(driver, 'x');
      expect(await collectNotices(driver, 6 * MINUTE_MS)).toEqual([
        {text: i18n.t('guard.notice.budget'), afterSeconds: 240},
      ]);
    },
  );

  it("shows for a one-minute grant that is the budget's last minute", async () => {
    const driver = await createGuardingDriver({minutesPerPass: 4});
    driver.guardApp('y', 1);
    driver.requestEdits(budgetEdited({enabled: true, capMinutes: 5}));
    unlockApp(driver, 'x');
    await driver.phone.advanceTime(4 * MINUTE_MS);
    unlockApp(driver, 'y');
    expect(await collectNotices(driver, MINUTE_MS)).toEqual([
      {text: i18n.t('guard.notice.shortGrant'), afterSeconds: 45},
    ]);
  });

  it('does not repeat when the user returns in the last minute', async () => {
    const driver = await createGuardingDriver({minutesPerPass: 2});
    unlockApp(driver, 'x');
    await driver.phone.advanceTime(70 * SECOND_MS);
    driver.phone.openApp(LAUNCHER_PACKAGE);
    driver.phone.openApp('x');
    expect(await collectNotices(driver, MINUTE_MS)).toEqual([]);
  });

  it('does not repeat after a restart in the last minute', async () => {
    const driver = await createGuardingDriver({minutesPerPass: 2});
    unlockApp(driver, 'x');
    await driver.phone.advanceTime(61 * SECOND_MS);
    await driver.restartProcess();
    expect(await collectNotices(driver, MINUTE_MS)).toEqual([]);
  });

  it('shows again for the next grant', async () => {
    const driver = await createGuardingDriver({minutesPerPass: 2});
    unlockApp(driver, 'x');
    await driver.phone.advanceTime(2 * MINUTE_MS);
    driver.passQuiz();
    expect(await collectNotices(driver, 2 * MINUTE_MS)).toHaveLength(1);
  });
});
