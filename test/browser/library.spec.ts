import {getCorpusSection, readCorpusChapter} from '../../scripts/corpus/corpusStore';
import {findChapter} from '../../src/entities/QuestionBank';
import {bookmarkToggled} from '../../src/entities/Reading';
import {extractWordRange} from '../../src/shared/lib/wordRange';
import {expect, test} from './support/fixtures';
import {
  describeBothBuilds,
  describeWithText,
  getNotice,
  prepareAnswers,
  preparePosition,
} from './support/library';
import {bank, type Preview} from './support/Preview';

const SECTION_ID = 'brachot-8-1';
const BOOK_ROW = /פרק(ים| אחד) ·/;
const QUESTIONS = bank.getSectionQuestions(SECTION_ID);
/** Its evidence is far below the first screen. */
const LAST_QUESTION = QUESTIONS.at(-1)!;

test.use({viewport: {width: 360, height: 640}});

function readParagraphs() {
  return getCorpusSection(readCorpusChapter({book: 'brachot', chapter: 8}), 1).paragraphs;
}

async function openReader(preview: Preview, withoutText = false, sectionId = SECTION_ID) {
  await preview.open({withoutText, prepare: preparePosition(sectionId)});
  await preview.tap('ספרייה', 'המשך הקריאה');
}

describeBothBuilds(withoutText => {
  test('a section is reached through its book and chapter, without consent', async ({preview}) => {
    await preview.open({withoutText, base: 'fresh'});
    await preview.tap('סירוב', 'ספרייה', /^ברכות/, /^ח ברכת הפירות/, /^ב בין פרי/);
    await expect(preview.getByRole('heading', 'ברכות ח, ב')).toBeVisible();
  });

  test('the Library shows the attribution and the notice', async ({preview}) => {
    await preview.open({withoutText});
    await preview.tap('ספרייה');
    await expect(preview.getByText('הרב אליעזר מלמד')).toBeVisible();
    await expect(preview.getByText('creativecommons.org/licenses/by/4.0')).toBeVisible();
    await expect(getNotice(preview)).toBeVisible();
  });

  test('previous and next cross chapters, and Back leaves the reader', async ({preview}) => {
    const lastSection = findChapter(bank.getCatalog(), 'brachot-8')!.chapter.sections.at(-1)!;
    await openReader(preview, withoutText, lastSection.id);
    await preview.tap('ההלכה הבאה');
    await expect(preview.getByRole('heading', 'ברכות ט, א')).toBeVisible();
    await preview.tap('ההלכה הקודמת');
    await expect(preview.getByRole('heading', lastSection.title)).toBeVisible();
    await preview.pressBack();
    await expect(preview.getByRole('button', 'המשך הקריאה')).toContainText(lastSection.title);
  });

  test('the text size survives a restart', async ({preview, page}) => {
    const text = preview.getByText(
      withoutText ? bank.getSummary(SECTION_ID)! : readParagraphs()[0],
    );
    await openReader(preview, withoutText);
    await preview.tap('גודל הטקסט', 'הגדלת הטקסט', 'הגדלת הטקסט');
    await page.reload();
    await preview.tap('ספרייה', 'המשך הקריאה');
    await expect(text).toHaveCSS('font-size', withoutText ? '20px' : '22px');
  });

  test('a bookmark survives a restart and opens its section', async ({preview, page}) => {
    await openReader(preview, withoutText);
    await preview.tap('הוספת סימנייה');
    await page.reload();
    await preview.tap('ספרייה', 'סימניות', 'ברכות ח, א');
    await expect(preview.getByRole('heading', 'ברכות ח, א')).toBeVisible();
  });

  test('an answer is hidden until asked for, and shown under the notice', async ({preview}) => {
    const explanation = preview.getByText(LAST_QUESTION.explanation);
    const correctOption = preview.getByRole('group', 'התשובה הנכונה');
    await openReader(preview, withoutText);
    await expect(preview.getByText(LAST_QUESTION.text)).toBeVisible();
    await expect(explanation.or(correctOption)).toHaveCount(0);
    await preview.getByRole('button', 'הצגת התשובה').last().click();
    await expect(explanation).toBeVisible();
    await expect(correctOption).toContainText(LAST_QUESTION.options[LAST_QUESTION.correctIndex]);
    await expect(getNotice(preview)).toBeInViewport({ratio: 1});
  });

  test('the summary is labelled and in the interface face', async ({preview}) => {
    await openReader(preview, withoutText);
    await expect(preview.getByText('תקציר שנכתב בבינה מלאכותית')).toBeVisible();
    await expect(preview.getByText(bank.getSummary(SECTION_ID)!)).toHaveCSS('font-family', /Heebo/);
  });
});

describeWithText(() => {
  test('lists 16 books with 3,058 sections', async ({preview}) => {
    await preview.open();
    await preview.tap('ספרייה');
    const books = preview.getByRole('button', BOOK_ROW);
    await expect(books).toHaveCount(16);
    const sectionCounts = (await books.allTextContents()).map(text =>
      Number(text.match(/(\d+)\sהלכות/)![1]),
    );
    expect(sectionCounts.reduce((sum, count) => sum + count)).toBe(3058);
  });

  test('browsing down to a chapter parses no passage', async ({preview, page}) => {
    await page.addInitScript(() => {
      const parseJson = JSON.parse;
      window.parsedChapterCount = 0;
      JSON.parse = (text, reviver) => {
        window.parsedChapterCount += String(text).includes('"passageText"') ? 1 : 0;
        return parseJson(text, reviver);
      };
    });
    await preview.open({base: 'sample'});
    await preview.tap('ספרייה', /^ברכות/, /^ח ברכת הפירות/);
    expect(await page.evaluate('parsedChapterCount')).toBe(0);
    await preview.tap(/^א פירות העץ/);
    await expect.poll(() => page.evaluate('parsedChapterCount')).toBe(1);
  });

  test('shows every paragraph in the serif face', async ({preview}) => {
    await openReader(preview);
    for (const paragraph of readParagraphs()) {
      await expect(preview.getByText(paragraph)).toHaveCSS('font-family', /NotoSerifHebrew/);
    }
  });

  test('reading continues at the same paragraph after a restart', async ({preview, page}) => {
    const paragraph = preview.getByText(readParagraphs()[2]);
    await openReader(preview);
    await expect(async () => {
      await paragraph.evaluate(element => element.scrollIntoView());
      expect(await page.evaluate('simulator.snapshot.entries.reading')).toContain('"paragraph":3');
    }).toPass({timeout: 15_000});
    await page.reload();
    await preview.tap('ספרייה', 'המשך הקריאה');
    await expect(paragraph).toBeInViewport();
  });

  test.describe('arriving from a question', () => {
    test.beforeEach(async ({preview}) => {
      await preview.open({prepare: prepareAnswers({[LAST_QUESTION.id]: false})});
      await preview.tap('ספרייה', 'הטעויות שלי', LAST_QUESTION.text);
    });

    test('highlights its evidence and scrolls to it', async ({preview}) => {
      const highlight = preview.main.getByTestId('highlight');
      await expect(highlight).toHaveText(
        extractWordRange(readParagraphs(), LAST_QUESTION.evidence),
      );
      await expect(highlight).toBeInViewport({ratio: 1});
    });

    test('a larger text size keeps the evidence in view', async ({preview}) => {
      await preview.tap('גודל הטקסט', ...Array(5).fill('הגדלת הטקסט'));
      await expect(preview.main.getByTestId('highlight')).toBeInViewport();
    });
  });

  test('a sample question leads back to its evidence', async ({preview}) => {
    await openReader(preview);
    await preview.getByRole('button', 'הצגת התשובה').first().click();
    await preview.tap('הצגת המקור בספר');
    await expect(preview.main.getByTestId('highlight')).toBeInViewport({ratio: 1});
  });

  test('a book without questions offers no practice and shows no empty meter', async ({
    preview,
  }) => {
    await preview.open();
    await preview.tap('ספרייה', 'שביעית ויובל');
    await expect(preview.getByText('11 פרקים')).toBeVisible();
    await expect(preview.getByRole('button', 'תרגול')).toHaveCount(0);
    await expect(preview.main.getByTestId('meter')).toHaveCount(0);
  });

  test('a section without questions counts once it is marked as learnt', async ({preview}) => {
    await openReader(preview, false, 'shviit-1-1');
    await preview.getByRole('checkbox', 'למדתי את ההלכה').click();
    await preview.pressBack();
    await expect(preview.getByRole('button', /^שביעית ויובל/)).toContainText(
      'נלמדה הלכה אחת מתוך 119',
    );
  });
});

test('without the text, only books with summaries are listed', async ({preview}) => {
  await preview.open({withoutText: true});
  await preview.tap('ספרייה');
  await expect(preview.getByText('תקצירים בלבד')).toBeVisible();
  await expect(preview.getByRole('button', BOOK_ROW)).toHaveCount(bank.getCatalog().books.length);
});

test('without the text, arriving from a question shows its explanation', async ({preview}) => {
  await preview.open({withoutText: true, prepare: prepareAnswers({[LAST_QUESTION.id]: false})});
  await preview.tap('ספרייה', 'הטעויות שלי', LAST_QUESTION.text);
  await expect(preview.getByText(LAST_QUESTION.explanation)).toBeInViewport();
});

test('a removed bookmark can be restored until the list closes', async ({preview}) => {
  await preview.open({prepare: driver => driver.dispatch(bookmarkToggled(SECTION_ID))});
  await preview.tap('ספרייה', 'סימניות', 'הסרת הסימנייה');
  await expect(preview.getByRole('button', 'הוספת סימנייה')).toBeVisible();
  await preview.pressBack();
  await preview.tap('סימניות');
  await expect(preview.getByText('עדיין אין סימניות')).toBeVisible();
});

test('a position and a bookmark that left the bank are not offered', async ({preview}) => {
  await preview.open({
    prepare(driver) {
      preparePosition('brachot-99-1')(driver);
      driver.dispatch(bookmarkToggled('brachot-99-1'));
    },
  });
  await preview.tap('ספרייה');
  await expect(preview.getByRole('button', 'סימניות')).toBeVisible();
  await expect(preview.getByRole('button', 'המשך הקריאה')).toHaveCount(0);
  await preview.tap('סימניות');
  await expect(preview.getByText('עדיין אין סימניות')).toBeVisible();
});
