import {expect, test} from './support/fixtures';
import {prepareBudget} from './support/preparations';

test('1: a fresh install shows the disclosure, and Decline leaves guarding off', async ({
  preview,
}) => {
  await preview.open({base: 'fresh'});
  await expect(preview.getByText('מה השירות קורא')).toBeVisible();
  await preview.tap('סירוב');
  await expect(preview.getByText('השמירה כבויה')).toBeVisible();
});

test('2: a guarded app meets the wall with the Shema', async ({preview}) => {
  await preview.open({base: 'fresh'});
  await preview.tap('הסכמה');
  await preview.systemSettings.getByRole('switch').click();
  await preview.pressBack();
  await preview.tap('בחירת אפליקציות');
  await preview.getByRole('checkbox', 'Pixly').click();
  await preview.launchApp('Pixly');
  await expect(preview.wall.getByText('שְׁמַע יִשְׂרָאֵל').locator('..')).toHaveCSS('opacity', '1');
  await expect(preview.wall.getByTestId('option')).toHaveCount(4);
});

test('3: three right answers open the app for 5:00', async ({preview}) => {
  await preview.open();
  await preview.launchApp('Pixly');
  await preview.passQuiz();
  await expect(preview.sampleApp).toContainText('Pixly');
  await preview.launchApp('סייג');
  await expect(preview.getByRole('button', 'Pixly')).toContainText('5:00');
});

test('4: minutes run only while the app is in front', async ({preview}) => {
  await preview.open();
  await preview.launchApp('Pixly');
  await preview.passQuiz();
  await preview.pressPanelButton('+1 minute');
  await preview.pressPanelButton('+1 minute');
  await preview.pressHome();
  await preview.pressPanelButton('+10 minutes');
  await preview.launchApp('סייג');
  await expect(preview.getByRole('button', 'Pixly')).toContainText('3:00');
});

test('5: a spent budget offers no quiz', async ({preview}) => {
  await preview.open({prepare: driver => driver.guardApp('example.loopi', 15)});
  await preview.tap('מכסה יומית');
  await preview.getByRole('switch').click();
  await preview.getByRole('textbox').fill('10');
  await preview.tap('אישור השינוי');
  await preview.launchApp('Loopi');
  await preview.passQuiz();
  await preview.pressPanelButton('+10 minutes');
  await preview.launchApp('Loopi');
  await expect(preview.wall).toContainText('המכסה היומית נגמרה');
  await expect(preview.wall.getByRole('button')).toHaveText([/יציאה למסך הבית/]);
});

test('6: an abandoned raise leaves the minutes at 5', async ({preview}) => {
  await preview.open();
  await preview.tap('Pixly');
  await preview.getByRole('radio', '15 דקות').click();
  await preview.tap('מעבר לחידון');
  await expect(preview.getByText('מ־5 ל־15 דקות')).toBeVisible();
  await preview.pressBack();
  await expect(preview.getByRole('textbox')).toHaveValue('5');
});

test('7: lowering the minutes is saved with no quiz', async ({preview}) => {
  await preview.open({prepare: driver => driver.guardApp('example.loopi', 15)});
  await preview.tap('Loopi');
  await preview.getByRole('textbox').fill('5');
  await preview.tap('אישור השינוי', 'חזרה');
  await expect(preview.getByRole('button', 'Loopi 5 דקות')).toBeVisible();
});

test('8: protection covers the uninstall page', async ({preview}) => {
  await preview.open();
  await preview.tap(/^הגנה/);
  await preview.getByRole('switch').click();
  await preview.launchApp('הגדרות');
  await preview.tap('פרטי האפליקציה');
  await expect(preview.wall.getByTestId('question')).toBeVisible();
  await expect(preview.systemSettings).toBeHidden();
});

test('9: the fallback walls within three seconds', async ({preview}) => {
  await preview.open();
  await preview.tap(/^הגנה/);
  for (const row of ['גישה לנתוני שימוש', 'הצגה מעל אפליקציות', 'שירות הנגישות']) {
    await preview.tap(row);
    await preview.systemSettings.getByRole('switch').click();
    await preview.pressBack();
  }
  await preview.pressBack();
  await expect(preview.getByText('השמירה במצב גיבוי')).toBeVisible();
  await preview.launchApp('Pixly');
  await preview.pressPanelButton('+3 seconds');
  await expect(preview.wall.getByTestId('question')).toBeVisible();
});

test('10: a Sunday to Thursday window leaves Friday free', async ({preview}) => {
  await preview.open({start: '2027-01-15T10:00:00'});
  await preview.tap('לוח זמנים', 'שעות העבודה', 'מעבר לחידון');
  await preview.passQuiz();
  await expect(preview.getByText('השבוע במבט אחד')).toBeVisible();
  await preview.launchApp('Pixly');
  await expect(preview.sampleApp).toContainText('Pixly');
});

test('11: Retry stays disabled under its countdown', async ({preview}) => {
  await preview.open();
  await preview.launchApp('Pixly');
  await preview.answerQuestion(false);
  await preview.pressPanelButton('+3 seconds');
  await preview.getByRole('button', 'ניסיון נוסף').click({force: true});
  await expect(preview.wall).toContainText('בעוד 27 שניות');
  await expect(preview.getByRole('button', 'ניסיון נוסף')).toBeDisabled();
});

test('12: midnight resets the budget and the grants', async ({preview}) => {
  await preview.open({prepare: prepareBudget(30, 2)});
  await expect(preview.getByRole('button', 'מכסה יומית')).toContainText('28:00');
  await preview.pressPanelButton('To midnight');
  await expect(preview.getByRole('button', 'מכסה יומית')).toContainText('30:00');
  await expect(preview.getByRole('button', 'Pixly')).toContainText('נעולה');
});
