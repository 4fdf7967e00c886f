import {DAY_MS, MINUTE_MS} from '../../src/shared/lib/time';
import type {AppDriver} from '../standIns/AppDriver';
import {LAUNCHER_PACKAGE, OWN_PACKAGE} from '../standIns/phoneState';
import {expect, test} from './support/fixtures';
import {answerPractice, describeBothBuilds, prepareAnswers} from './support/library';
import {PIXLY} from './support/Preview';

/** Turns back at the wall once, then passes it and stays for `minutes`. */
async function visitPixly(driver: AppDriver, minutes: number) {
  driver.phone.openApp(PIXLY);
  driver.phone.openApp(LAUNCHER_PACKAGE);
  driver.phone.openApp(PIXLY);
  driver.passQuiz();
  await driver.phone.advanceTime(minutes * MINUTE_MS);
  driver.phone.openApp(OWN_PACKAGE);
}

/** Visits on a Sunday, on the next Sunday, and on the Monday that is then today. */
async function prepareVisits(driver: AppDriver) {
  await visitPixly(driver, 1);
  await driver.phone.advanceTime(7 * DAY_MS);
  await visitPixly(driver, 4);
  await driver.phone.advanceTime(DAY_MS);
  await visitPixly(driver, 2);
}

describeBothBuilds(withoutText => {
  test('the empty screen leads to practice, which fills it, without consent', async ({preview}) => {
    await preview.open({withoutText, base: 'fresh'});
    await preview.tap('סירוב', 'התקדמות', 'תרגול מכל הספרים');
    await answerPractice(preview, true, true, false);
    await preview.tap(/^סיום$/);
    await expect(preview.getByText('למדתם שתי הלכות')).toBeVisible();
  });

  test('learnt sections are counted by book, chapter and section', async ({preview}) => {
    const answers = {
      'brachot-8-1-1': true,
      'brachot-8-2-1': false,
      'brachot-2-1-1': true,
      'shabat-4-2-1': true,
    };
    await preview.open({withoutText, prepare: prepareAnswers(answers)});
    await preview.tap('התקדמות');
    await expect(preview.getByRole('button', /^שבת/)).toContainText('נלמדה הלכה אחת');
    await preview.tap(/^ברכות נלמדו שתי הלכות/, /^ח .* נלמדה הלכה אחת/);
    await expect(preview.getByRole('button', /^א /)).toContainText('נלמדה');
    await expect(preview.getByRole('button', /^ב /)).toContainText('לחזרה');
  });
});

test('the chart shows the minutes of the last seven days, right to left', async ({preview}) => {
  await preview.open({prepare: prepareVisits});
  await preview.tap('התקדמות');
  await expect(preview.getByText('6 דקות')).toBeVisible();
  const sundayBox = await preview.getByRole('img', 'ראשון: 4 דקות').boundingBox();
  const todayBox = await preview.getByRole('img', 'היום: שתי דקות').boundingBox();
  expect(todayBox.x).toBeLessThan(sundayBox.x);
});

test('passes and exits at the wall are totalled for the week and the year', async ({preview}) => {
  await preview.open({prepare: prepareVisits});
  await preview.tap('התקדמות');
  await expect(preview.main.getByTestId('period-statistics')).toHaveText([
    /^2חידונים.*2ויתורים/,
    /^3חידונים.*3ויתורים/,
  ]);
});
