import {expect, test} from './support/fixtures';
import {answerPractice, describeBothBuilds, getNotice, prepareAnswers} from './support/library';
import {openPixly} from './support/preparations';
import {bank} from './support/Preview';

const PRACTICE_TILE = /^תרגול/;
const [MISSED_QUESTION, KNOWN_QUESTION] = bank.getSectionQuestions('brachot-8-1');

describeBothBuilds(withoutText => {
  test('a round runs past a wrong answer to its result, without consent', async ({preview}) => {
    await preview.open({withoutText, base: 'fresh'});
    await preview.tap('סירוב', 'ספרייה', PRACTICE_TILE);
    await answerPractice(preview, false, true, true);
    await expect(preview.getByText('עניתם נכון על 2 מתוך 3')).toBeVisible();
    await expect(preview.getByRole('button', 'לעיון:')).toHaveCount(3);
    await expect(getNotice(preview)).toBeInViewport();
  });

  for (const [scopeId, ...buttons] of [
    ['brachot', 'תרגול הספר'],
    ['brachot-8', /^ח ברכת הפירות/, 'תרגול הפרק'],
    ['brachot-8-1', /^ח ברכת הפירות/, /^א פירות העץ/, 'תרגול ההלכה'],
  ]) {
    test(`practice of ${scopeId} asks only its questions`, async ({preview}) => {
      await preview.open({withoutText});
      await preview.tap('ספרייה', /^ברכות/, ...buttons);
      for (let index = 0; index < 3; index += 1) {
        expect(bank.getQuestionIdsIn(scopeId)).toContain((await preview.getShownQuestion()).id);
        await answerPractice(preview, true);
      }
      await expect(preview.getByText('כל התשובות נכונות')).toBeVisible();
    });
  }

  test('a mistake leaves the list once it is answered right', async ({preview}) => {
    const answers = {
      [MISSED_QUESTION.id]: false,
      [KNOWN_QUESTION.id]: true,
      'brachot-99-1-1': false,
    };
    await preview.open({withoutText, prepare: prepareAnswers(answers)});
    await preview.tap('ספרייה', 'הטעויות שלי שאלה אחת לחזרה');
    await expect(preview.getByRole('button', 'לעיון:')).toContainText(MISSED_QUESTION.text);
    await expect(getNotice(preview)).toBeInViewport();
    await preview.tap('תרגול הטעויות');
    await answerPractice(preview, true);
    await expect(preview.getByText('עניתם נכון')).toBeVisible();
    await expect(preview.getByRole('button', 'תרגול נוסף')).toHaveCount(0);
    await preview.tap(/^סיום$/);
    await expect(preview.getByText('אין טעויות לחזור עליהן')).toBeVisible();
  });

  test('a result outlasts a second practice opened from its source', async ({preview}) => {
    await preview.open({withoutText});
    await preview.tap('ספרייה', PRACTICE_TILE);
    await answerPractice(preview, false, false, false);
    await preview.getByRole('button', 'לעיון:').first().click();
    await preview.tap('תרגול ההלכה');
    await expect(preview.main.getByTestId('question')).toBeVisible();
    await preview.pressBack();
    await preview.pressBack();
    await expect(preview.getByText('הפעם בלי תשובות נכונות')).toBeVisible();
    await preview.tap('תרגול נוסף');
    await expect(preview.getByText('שאלה 1 מתוך 3')).toBeVisible();
  });
});

test('a perfect round unlocks no app', async ({preview}) => {
  await preview.open();
  await preview.tap('ספרייה', PRACTICE_TILE);
  await preview.passQuiz();
  await preview.launchApp('Pixly');
  await expect(preview.wall.getByTestId('question')).toBeVisible();
});

test("a mistake at the wall can be practised during the wall's cooldown", async ({preview}) => {
  await preview.open({prepare: openPixly});
  const question = await preview.getShownQuestion();
  await preview.answerQuestion(false);
  await preview.launchApp('סייג');
  await preview.tap('ספרייה', 'הטעויות שלי', 'תרגול הטעויות');
  await expect(preview.main.getByTestId('question')).toHaveText(question.text);
  await answerPractice(preview, true);
  await expect(preview.getByText('עניתם נכון')).toBeVisible();
});
