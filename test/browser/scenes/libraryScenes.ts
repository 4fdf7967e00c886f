import {isCorpusImported} from '../../../scripts/corpus/corpusStore';
import {bookmarkToggled} from '../../../src/entities/Reading';
import {answerPractice, openSearch, prepareAnswers, preparePosition} from '../support/library';
import type {Preview, Scene} from '../support/Preview';

const prepareReading = preparePosition('brachot-8-1');
const prepareStudy = prepareAnswers({
  'brachot-2-1-1': true,
  'brachot-8-1-1': true,
  'brachot-8-2-3': false,
  'brachot-8-4-1': true,
  'shabat-4-2-1': false,
});

const continueReading = (preview: Preview) => preview.tap('ספרייה', 'המשך הקריאה');

function showResults(query: string) {
  return async (preview: Preview) => {
    await openSearch(preview, query);
    await preview.getByText(/תוצא(ה|ות)( אחת)?$/).waitFor();
  };
}

const scenesWithText: Record<string, Scene> = {
  'book-no-questions': {navigate: preview => preview.tap('ספרייה', 'שביעית ויובל')},
  'reader-no-questions': {prepare: preparePosition('shviit-1-1'), navigate: continueReading},
};

export const libraryScenes: Record<string, Scene> = {
  library: {base: 'sample', prepare: prepareReading, navigate: preview => preview.tap('ספרייה')},
  'library-summaries': {withoutText: true, navigate: preview => preview.tap('ספרייה')},
  book: {prepare: prepareStudy, navigate: preview => preview.tap('ספרייה', /^ברכות/)},
  chapter: {
    prepare: prepareStudy,
    navigate: preview => preview.tap('ספרייה', /^ברכות/, 'ברכת הפירות'),
  },
  reader: {prepare: prepareReading, navigate: continueReading},
  'reader-summary': {withoutText: true, prepare: prepareReading, navigate: continueReading},
  'reader-text-size': {
    prepare: preparePosition('tefilat_nashim-22-2'),
    navigate: preview =>
      preview.tap('ספרייה', 'המשך הקריאה', 'הוספת סימנייה', 'גודל הטקסט', 'הגדלת הטקסט'),
  },
  'reader-answer': {
    prepare: prepareReading,
    async navigate(preview) {
      await continueReading(preview);
      await preview.getByRole('button', 'הצגת התשובה').first().click();
      await preview.getByText('הסבר שנכתב').scrollIntoViewIfNeeded();
    },
  },
  'reader-evidence': {
    prepare: prepareStudy,
    navigate: preview => preview.tap('ספרייה', 'הטעויות שלי', 'ברכות ח, ב'),
  },
  'bookmarks-empty': {navigate: preview => preview.tap('ספרייה', 'סימניות')},
  bookmarks: {
    prepare: driver =>
      ['brachot-11-5', 'shabat-4-2', 'tefilat_nashim-22-2'].forEach(id =>
        driver.dispatch(bookmarkToggled(id)),
      ),
    navigate: preview => preview.tap('ספרייה', 'סימניות'),
  },
  'search-intro': {navigate: preview => openSearch(preview, '')},
  'search-results': {navigate: showResults('נרות שבת')},
  'search-summaries': {withoutText: true, navigate: showResults('אורז')},
  'search-no-results': {navigate: showResults('קנגורו')},
  practice: {navigate: preview => preview.tap('ספרייה', /^תרגול/)},
  'practice-result': {
    async navigate(preview) {
      await preview.tap('ספרייה', /^תרגול/);
      await answerPractice(preview, false, true, true);
    },
  },
  'mistakes-empty': {navigate: preview => preview.tap('ספרייה', 'הטעויות שלי')},
  mistakes: {base: 'sample', navigate: preview => preview.tap('ספרייה', 'הטעויות שלי')},
  'progress-empty': {navigate: preview => preview.tap('התקדמות')},
  progress: {base: 'sample', navigate: preview => preview.tap('התקדמות')},
  'progress-chart': {
    base: 'sample',
    async navigate(preview) {
      await preview.tap('התקדמות');
      await preview.getByRole('img', 'היום').scrollIntoViewIfNeeded();
    },
  },
  ...(isCorpusImported() && scenesWithText),
};
