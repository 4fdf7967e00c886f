import {budgetEdited} from '../../../src/entities/Budget';
import {MINUTE_MS} from '../../../src/shared/lib/time';
import type {AppDriver} from '../../standIns/AppDriver';
import {OWN_PACKAGE} from '../../standIns/phoneState';
import {PIXLY} from './Preview';

export function openPixly(driver: AppDriver) {
  driver.phone.openApp(PIXLY);
}

/** Sets a budget of `capMinutes`, and uses `usedMinutes` of it in Pixly. */
export function prepareBudget(capMinutes: number, usedMinutes: number) {
  return async (driver: AppDriver) => {
    driver.requestEdits(budgetEdited({enabled: true, capMinutes}));
    driver.phone.openApp(PIXLY);
    for (let minute = 0; minute < usedMinutes; minute += 1) {
      if (driver.phone.bridge.wall) {
        driver.passQuiz();
      }
      await driver.phone.advanceTime(MINUTE_MS);
    }
    driver.phone.openApp(OWN_PACKAGE);
  };
}
