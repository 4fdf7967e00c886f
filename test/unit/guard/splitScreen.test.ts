import {describe, expect, it} from '@jest/globals';
import {budgetEdited} from '../../../src/entities/Budget';
import {requestChange} from '../../../src/features/Loosening';
import {MINUTE_MS} from '../../../src/shared/lib/time';
import {OWN_PACKAGE} from '../../standIns/phoneState';
import {createGuardingDriver, unlockApp} from '../support/drivers';

describe('split screen', () => {
  it('covers a guarded app in the unfocused pane', async () => {
    const {phone} = await createGuardingDriver();
    phone.openApp('z', ['x']);
    expect(phone.bridge.wall).toEqual({reason: 'unlock', packageName: 'x'});
  });

  it('ends the grant of an app in the unfocused pane', async () => {
    const driver = await createGuardingDriver({minutesPerPass: 1});
    unlockApp(driver, 'x');
    driver.phone.openApp('z', ['x']);
    await driver.phone.advanceTime(MINUTE_MS);
    expect(driver.phone.bridge.wall?.packageName).toBe('x');
  });

  it('covers the focused app first and the other one after its pass', async () => {
    const driver = await createGuardingDriver();
    driver.guardApp('y', 5);
    driver.phone.openApp('y', ['x']);
    expect(driver.phone.bridge.wall?.packageName).toBe('y');
    driver.passQuiz();
    expect(driver.phone.bridge.wall?.packageName).toBe('x');
  });

  it('charges the budget once for two visible apps', async () => {
    const driver = await createGuardingDriver();
    driver.guardApp('y', 5);
    driver.requestEdits(budgetEdited({enabled: true, capMinutes: 60}));
    unlockApp(driver, 'x');
    unlockApp(driver, 'y');
    driver.phone.openApp('y', ['x']);
    await driver.phone.advanceTime(MINUTE_MS);
    expect(driver.state.budget.usedMsToday).toBe(MINUTE_MS);
  });

  it('discards a pending raise of the cap when the other pane spends the budget', async () => {
    const driver = await createGuardingDriver();
    driver.requestEdits(budgetEdited({enabled: true, capMinutes: 5}));
    unlockApp(driver, 'x');
    driver.phone.openApp(OWN_PACKAGE, ['x']);
    expect(driver.dispatch(requestChange([budgetEdited({capMinutes: 60})]))).toBe('quiz');
    await driver.phone.advanceTime(5 * MINUTE_MS);
    expect(driver.state.pendingChange).toBeNull();
  });
});
