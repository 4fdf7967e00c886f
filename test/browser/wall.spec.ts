import {
  getCorpusSection,
  isCorpusImported,
  readCorpusChapter,
} from '../../scripts/corpus/corpusStore';
import type {Question} from '../../src/entities/QuestionBank';
import {extractWordRange} from '../../src/shared/lib/wordRange';
import {expect, test} from './support/fixtures';
import {openPixly, prepareBudget} from './support/preparations';

function readParagraphs({sectionId}: Question) {
  const [book, chapter, section] = sectionId.split('-');
  return getCorpusSection(readCorpusChapter({book, chapter: Number(chapter)}), Number(section))
    .paragraphs;
}

test.describe("with the book's text", () => {
  test.skip(!isCorpusImported(), 'the text is not imported');

  test('the source reference opens the passage before the answer', async ({preview}) => {
    await preview.open({prepare: openPixly});
    const question = await preview.getShownQuestion();
    await preview.tap(question.sourceRef);
    await expect(preview.getByRole('dialog')).toContainText(readParagraphs(question)[0]);
  });

  test("the feedback quotes the book's own wording", async ({preview}) => {
    await preview.open({prepare: openPixly});
    const question = await preview.getShownQuestion();
    await preview.answerQuestion(true);
    await expect(preview.wall.getByTestId('excerpt')).toHaveText(
      extractWordRange(readParagraphs(question), question.evidence),
    );
  });
});

test.describe("without the book's text", () => {
  test('the source reference opens our summary, under the notice', async ({preview}) => {
    await preview.open({prepare: openPixly, withoutText: true});
    await preview.tap('לעיון:');
    await expect(preview.getByRole('dialog')).toContainText(
      /תקציר שנכתב בבינה מלאכותית.*בלי בדיקת רב/,
    );
  });

  test('the feedback explains, and quotes nothing', async ({preview}) => {
    await preview.open({prepare: openPixly, withoutText: true});
    const question = await preview.getShownQuestion();
    await preview.answerQuestion(true);
    await expect(preview.wall).toContainText(question.explanation);
    await expect(preview.wall.getByTestId('excerpt')).toHaveCount(0);
  });
});

test('a tap on the notice gives its full wording', async ({preview}) => {
  await preview.open({prepare: openPixly});
  await preview.tap('בלי בדיקת רב');
  await expect(preview.getByRole('dialog')).toContainText('סייג אינו פוסק הלכה');
});

test('one tap leaves for the launcher', async ({preview, page}) => {
  await preview.open({prepare: openPixly});
  await preview.tap('יציאה למסך הבית');
  await expect(page.getByTestId('launcher')).toBeVisible();
});

test('a tap that follows Continue at once answers nothing', async ({preview, page}) => {
  await page.clock.install();
  await preview.open({prepare: openPixly});
  await preview.answerQuestion(true);
  await page.getByTestId('continue').click({trial: true});
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.getByTestId('continue').click({force: true});
  await (await preview.getOption(false)).click({force: true});
  await page.clock.resume();
  await expect(preview.wall.getByTestId('option')).toHaveCount(4);
});

test('Retry starts a new quiz after the cooldown', async ({preview}) => {
  await preview.open({prepare: openPixly});
  await preview.answerQuestion(false);
  await preview.pressPanelButton('+1 minute');
  await preview.tap('ניסיון נוסף');
  await expect(preview.wall).toContainText('שאלה 1 מתוך 3');
});

test('the quiz resumes after the screen was locked', async ({preview}) => {
  await preview.open({prepare: openPixly});
  await preview.answerQuestion(true);
  await preview.continueQuiz();
  await preview.pressPanelButton('Lock screen');
  await preview.pressPanelButton('Unlock');
  await expect(preview.wall).toContainText('שאלה 2 מתוך 3');
});

test('the wall says when the budget has less left than a pass buys', async ({preview}) => {
  await preview.open({prepare: prepareBudget(8, 5)});
  await preview.launchApp('Pixly');
  await expect(preview.wall).toContainText('נותר פחות מזה: 3:00');
});

test('a notice comes a minute before the wall returns', async ({preview}) => {
  await preview.open({prepare: prepareBudget(60, 3)});
  await preview.launchApp('Pixly');
  await preview.pressPanelButton('+1 minute');
  await expect(preview.getByRole('status')).toHaveText('עוד דקה האפליקציה תינעל');
  await preview.pressPanelButton('+1 minute');
  await expect(preview.wall).toBeVisible();
});

test('a grant survives a page reload', async ({preview, page}) => {
  await preview.open({prepare: openPixly});
  await preview.passQuiz();
  await preview.pressPanelButton('+1 minute');
  await page.reload();
  await preview.launchApp('סייג');
  await expect(preview.getByRole('button', 'Pixly')).toContainText('4:00');
});
