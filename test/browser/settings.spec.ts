import {protectionSet} from '../../src/entities/Settings';
import {expect, test} from './support/fixtures';
import {prepareBudget} from './support/preparations';

test.describe('picker', () => {
  test.beforeEach(async ({preview}) => {
    await preview.open();
    await preview.tap('הוספת אפליקציות');
  });

  test('search ignores case and spaces', async ({preview}) => {
    await preview.getByRole('textbox').fill('  LOO pi ');
    await expect(preview.getByRole('checkbox')).toHaveText([/Loopi/]);
  });

  test('the dialler is not offered', async ({preview}) => {
    await preview.getByRole('textbox').fill('טלפון');
    await expect(preview.getByText('לא נמצאה אפליקציה כזו')).toBeVisible();
  });

  test('undo takes back a tick with no quiz', async ({preview}) => {
    await preview.getByRole('checkbox', 'Loopi').click();
    await preview.tap('ביטול');
    await expect(preview.getByRole('checkbox', 'Loopi')).not.toBeChecked();
  });

  test('unticking after the undo period takes a quiz', async ({preview}) => {
    await preview.getByRole('checkbox', 'Loopi').click();
    await preview.pressPanelButton('+1 minute');
    await preview.getByRole('checkbox', 'Loopi').click();
    await preview.passQuiz();
    await expect(preview.getByRole('checkbox', 'Loopi')).not.toBeChecked();
  });
});

test.describe('app detail', () => {
  test.beforeEach(async ({preview}) => {
    await preview.open();
    await preview.tap('Pixly');
  });

  for (const [text, message] of [
    ['', 'יש להקליד מספר דקות'],
    ['2.5', 'מספר שלם'],
    ['-3', 'בין 1 ל־120'],
    ['121', 'בין 1 ל־120'],
  ]) {
    test(`minutes "${text}" get a message and change nothing`, async ({preview}) => {
      await preview.getByRole('textbox').fill(text);
      await preview.tap('אישור השינוי');
      await expect(preview.getByRole('alert')).toContainText(message);
      await preview.tap('חזרה', 'ויתור ויציאה');
      await expect(preview.getByRole('button', 'Pixly 5 דקות')).toBeVisible();
    });
  }

  test('a passed quiz applies minutes typed with spaces', async ({preview}) => {
    await preview.getByRole('textbox').fill(' 15 ');
    await preview.tap('מעבר לחידון');
    await preview.passQuiz();
    await expect(preview.getByRole('textbox')).toHaveValue('15');
  });

  test('a mixed form applies its tightening part at once', async ({preview}) => {
    await preview.getByRole('textbox').fill('3');
    await preview.getByRole('switch').click();
    await expect(preview.getByText('החלק המחמיר יחול מיד')).toBeVisible();
    await preview.tap('מעבר לחידון');
    await expect(preview.getByText('השהיית השמירה')).toBeVisible();
    await preview.pressBack();
    await expect(preview.getByRole('textbox')).toHaveValue('3');
    await expect(preview.getByRole('switch')).toBeChecked();
  });

  test('leaving for the launcher closes the loosening quiz', async ({preview}) => {
    await preview.tap('הגדלה', 'מעבר לחידון');
    await preview.launchApp('סייג');
    await expect(preview.getByRole('textbox')).toHaveValue('5');
  });

  test('a passed removal returns to Home', async ({preview}) => {
    await preview.tap('הסרה מהשמירה');
    await preview.passQuiz();
    await expect(preview.getByText('בחרו אפליקציות לשמירה')).toBeVisible();
  });

  test('typed minutes survive adding a window', async ({preview}) => {
    await preview.getByRole('textbox').fill('2');
    await preview.tap('חלון זמן חדש', 'מעבר לחידון');
    await preview.passQuiz();
    await expect(preview.getByRole('textbox', 'דקות לכל חידון')).toHaveValue('2');
    await preview.tap('אישור השינוי', 'חזרה');
    await expect(preview.getByRole('button', 'Pixly שתי דקות')).toBeVisible();
  });

  test('Back closes the passage and keeps the loosening quiz', async ({preview}) => {
    await preview.tap('הגדלה', 'מעבר לחידון', 'לעיון:');
    await preview.pressBack();
    await expect(preview.getByRole('dialog')).toBeHidden();
    await expect(preview.getByText('מ־5 ל־6 דקות')).toBeVisible();
  });

  test('a window added from here is linked to the app', async ({preview}) => {
    await preview.tap('חלון זמן חדש', 'מעבר לחידון');
    await preview.passQuiz();
    await expect(preview.getByRole('checkbox', 'ראשון עד חמישי')).toBeChecked();
  });
});

test.describe('schedule editor', () => {
  test.beforeEach(async ({preview}) => {
    await preview.open({base: 'sample'});
    await preview.tap('לוח זמנים', /^ראשון עד חמישי/);
  });

  test('a window widened to 8:00 is saved at once', async ({preview}) => {
    await preview.getByRole('textbox', 'משעה').fill('8:00');
    await preview.tap('אישור השינוי');
    await expect(preview.getByRole('button', 'מ־08:00 עד 17:00')).toBeVisible();
  });

  test('an abandoned quiz keeps the typed time', async ({preview}) => {
    await preview.getByRole('textbox', 'עד שעה').fill('1230');
    await preview.tap('מעבר לחידון');
    await expect(preview.getByText('צמצום שעות השמירה')).toBeVisible();
    await preview.pressBack();
    await expect(preview.getByRole('textbox', 'עד שעה')).toHaveValue('12:30');
  });

  test('no days get a message', async ({preview}) => {
    for (const day of ['ראשון', 'שני', 'שלישי', 'רביעי', 'חמישי']) {
      await preview.getByRole('checkbox', day).click();
    }
    await expect(preview.getByRole('alert')).toHaveText('יש לבחור יום אחד לפחות');
  });

  test('deleting one of two windows takes a quiz', async ({preview}) => {
    await preview.tap('מחיקת החלון', /^מחיקת החלון$/);
    await preview.passQuiz();
    await expect(preview.getByRole('button', 'אפליקציה אחת')).toHaveText([/כל יום/]);
  });
});

test('a double tap that opens the picker guards no app', async ({preview, page}) => {
  await page.clock.install();
  await preview.open();
  await preview.getByRole('button', 'הוספת אפליקציות').click({trial: true});
  await page.clock.pauseAt(Date.now() + 60_000);
  await preview.getByRole('button', 'הוספת אפליקציות').click({force: true});
  await preview.getByRole('checkbox', 'Loopi').click({force: true});
  await page.clock.resume();
  await expect(preview.getByRole('checkbox', 'Loopi')).not.toBeChecked();
});

test('a spent budget refuses a higher cap and says why', async ({preview}) => {
  await preview.open({prepare: prepareBudget(5, 5)});
  await preview.tap('מכסה יומית', 'הגדלה');
  await expect(preview.getByText('יתאפשרו רק בחצות')).toBeVisible();
  await expect(preview.getByRole('button', 'אישור השינוי')).toBeDisabled();
});

test("a cap below today's use applies after a confirmation", async ({preview}) => {
  await preview.open({prepare: prepareBudget(10, 7)});
  await preview.tap('מכסה יומית', 'הקטנה', 'אישור השינוי', 'נעילה עד חצות');
  await expect(preview.getByText(/^נגמרה$/)).toBeVisible();
});

test('withdrawing consent under protection takes a quiz and keeps the apps', async ({preview}) => {
  await preview.open({prepare: driver => driver.requestEdits(protectionSet(true))});
  await preview.tap(/^הגנה/, 'ביטול ההסכמה', /^ביטול ההסכמה$/);
  await preview.passQuiz();
  await expect(preview.getByRole('switch', 'הגנה מפני הסרה')).toBeVisible();
  await preview.pressBack();
  await expect(preview.getByText('השמירה כבויה')).toBeVisible();
  await expect(preview.getByRole('button', 'Pixly')).toBeVisible();
});

test('the Shema appears after the chosen interval', async ({preview}) => {
  await preview.open();
  await preview.getByRole('switch', 'שמע ישראל').click();
  await preview.tap('תדירות');
  await preview.getByRole('textbox').fill('20');
  await preview.tap('אישור השינוי');
  await preview.launchApp('Chirpy');
  await preview.pressPanelButton('+10 minutes');
  await preview.pressPanelButton('+10 minutes');
  await expect(preview.getByRole('status')).toContainText('שְׁמַע יִשְׂרָאֵל');
});

test('a reinstalled app is guarded again', async ({preview}) => {
  await preview.open();
  await preview.launchApp('הגדרות');
  await preview.tap('Pixly הסרה');
  await preview.launchApp('סייג');
  await expect(preview.getByText('בחרו אפליקציות לשמירה')).toBeVisible();
  await preview.launchApp('הגדרות');
  await preview.tap('Pixly התקנה');
  await preview.launchApp('Pixly');
  await expect(preview.wall).toBeVisible();
});

test('the panel loads the lived-in sample', async ({preview}) => {
  await preview.open({base: 'fresh'});
  await preview.pressPanelButton('Lived-in sample');
  await expect(preview.getByRole('button', 'מבזקון')).toBeVisible();
});
