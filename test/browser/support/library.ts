import {isCorpusImported} from '../../../scripts/corpus/corpusStore';
import {answerRecorded} from '../../../src/entities/QuizAttempt';
import {readingPositionSet} from '../../../src/entities/Reading';
import type {AppDriver} from '../../standIns/AppDriver';
import {test} from './fixtures';
import type {Preview} from './Preview';

/** Records the last answer to each question id. */
export function prepareAnswers(answers: Record<string, boolean>) {
  return (driver: AppDriver) =>
    Object.entries(answers).forEach(([questionId, correct]) =>
      driver.dispatch(answerRecorded({questionId, correct})),
    );
}

export function preparePosition(sectionId: string) {
  return (driver: AppDriver) => driver.dispatch(readingPositionSet({sectionId, paragraph: 1}));
}

export async function openSearch(preview: Preview, query: string) {
  await preview.tap('ספרייה', 'חיפוש בספרייה');
  await preview.getByRole('textbox', 'חיפוש בספרייה').fill(query);
}

/** Answers one question for each of `answers`, and continues after each. */
export async function answerPractice(preview: Preview, ...answers: boolean[]) {
  for (const correct of answers) {
    await preview.answerQuestion(correct);
    await preview.continueQuiz();
  }
}

/** Declares the same tests for a build with the book's text and for one without it. */
export function describeBothBuilds(declareTests: (withoutText: boolean) => void) {
  describeWithText(() => declareTests(false));
  test.describe("without the book's text", () => declareTests(true));
}

export function describeWithText(declareTests: () => void) {
  test.describe("with the book's text", () => {
    test.skip(!isCorpusImported(), 'the text is not imported');
    declareTests();
  });
}

export function getNotice(preview: Preview) {
  return preview.getByRole('button', 'אין כאן פסיקת הלכה');
}
