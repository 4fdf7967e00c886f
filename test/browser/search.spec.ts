import {expect, test} from './support/fixtures';
import {describeBothBuilds, describeWithText, getNotice, openSearch} from './support/library';
import type {Preview} from './support/Preview';

const RESULT_COUNT = /^(תוצאה אחת|(שתי|\d+) תוצאות)$/;
const INTRO = 'מה תרצו ללמוד?';

test.use({viewport: {width: 360, height: 640}});

/** Searches from an empty field, and returns the count and the first hit as they are shown. */
async function readResults(preview: Preview, query: string) {
  await preview.getByRole('textbox').clear();
  await expect(preview.getByText(INTRO)).toBeVisible();
  await preview.getByRole('textbox').fill(query);
  const count = await preview.getByText(RESULT_COUNT).textContent();
  return {count, firstHit: await preview.main.getByTestId('hit').first().textContent()};
}

describeBothBuilds(withoutText => {
  test('a heading comes first, with the word highlighted', async ({preview}) => {
    await preview.open({withoutText, base: 'fresh'});
    await preview.tap('סירוב');
    await openSearch(preview, 'פופקורן');
    const firstHit = preview.main.getByTestId('hit').first();
    await expect(firstHit).toContainText('ברכות ח, יג');
    await expect(firstHit.getByTestId('highlight').first()).toHaveText('ופופקורן');
  });

  for (const [difference, query, equivalentQuery] of [
    ['niqqud', 'שבת', 'שַׁבָּת'],
    ['the kind of quote mark', 'חז"ל', 'חז״ל'],
    ['word order', 'נרות חנוכה', 'חנוכה נרות'],
    ['pattern syntax', 'אורז', '(אורז*'],
  ]) {
    test(`${difference} does not change the results`, async ({preview}) => {
      await preview.open({withoutText});
      await openSearch(preview, '');
      expect(await readResults(preview, equivalentQuery)).toEqual(
        await readResults(preview, query),
      );
    });
  }

  test('a hit opens the reader with the word highlighted, and Back returns to the results', async ({
    preview,
  }) => {
    await preview.open({withoutText});
    await openSearch(preview, 'ערלה');
    await preview.getByText(RESULT_COUNT).waitFor();
    await preview.main.getByTestId('hit').filter({hasNotText: ', פרק '}).first().click();
    await expect(preview.main.getByTestId('reader').getByTestId('highlight').last()).toContainText(
      'ערלה',
    );
    await preview.pressBack();
    await expect(preview.getByRole('textbox')).toHaveValue('ערלה');
    await expect(preview.getByText(RESULT_COUNT)).toBeVisible();
  });

  test("a chapter's heading opens the chapter", async ({preview}) => {
    await preview.open({withoutText});
    await openSearch(preview, 'מוקצה');
    await preview.tap('שבת, פרק כג');
    await expect(preview.getByRole('button', 'תרגול הפרק')).toBeVisible();
  });

  test('typing letter by letter ends with the results of the whole query', async ({preview}) => {
    await preview.open({withoutText});
    await openSearch(preview, '');
    const {count} = await readResults(preview, 'ברכת המזון');
    await preview.tap('ניקוי החיפוש');
    await expect(preview.getByText(INTRO)).toBeVisible();
    await preview.getByRole('textbox').pressSequentially('ברכת המזון');
    await expect(preview.getByText(RESULT_COUNT)).toHaveText(count);
  });

  test('an absent word gets advice', async ({preview}) => {
    await preview.open({withoutText});
    await openSearch(preview, 'קנגורו');
    await expect(preview.getByRole('heading', 'לא נמצאו תוצאות')).toBeVisible();
  });
});

describeWithText(() => {
  test('the reader scrolls to a word deep in the passage', async ({preview}) => {
    await preview.open();
    await openSearch(preview, 'אוכמניות');
    await preview.tap('ברכות ח, ב');
    await expect(
      preview.main.getByTestId('passage').getByTestId('highlight').first(),
    ).toBeInViewport();
    await expect(preview.getByRole('heading', 'בין פרי אדמה')).not.toBeInViewport();
  });
});

test('without the text, snippets are labelled summaries above the notice', async ({preview}) => {
  await preview.open({withoutText: true});
  await preview.tap('ספרייה', 'חיפוש בספרייה', 'צדקה');
  await expect(preview.getByText('תקציר שנכתב בבינה מלאכותית').first()).toBeVisible();
  await expect(getNotice(preview)).toBeInViewport({ratio: 1});
});
