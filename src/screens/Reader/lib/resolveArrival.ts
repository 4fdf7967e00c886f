import type {QuestionBank} from '../../../entities/QuestionBank';
import {
  findBestMatch,
  findMatches,
  parseQuery,
  type WordMatch,
} from '../../../features/LibrarySearch';
import type {WordRange} from '../../../shared/lib/wordRange';
import {getWordPoint, type PassagePoint} from './paragraphGeometry';

/** The machine-made blocks under the passage. */
export type StudyBlock = 'summary' | 'questions';
export type ScrollTarget = PassagePoint | StudyBlock;

/** What the reader highlights and scrolls to when it opens. */
export interface Arrival {
  headingHighlights?: WordRange[];
  passageHighlights?: WordRange[];
  summaryHighlights?: WordRange[];
  /** Absent for the top of the page. */
  target?: ScrollTarget;
}

function countTerms(...matchLists: WordMatch[][]): number {
  return new Set(matchLists.flat().map(({termIndex}) => termIndex)).size;
}

/** Scrolls to the field that the search result came from. */
function resolveSearch(
  query: string,
  heading: string,
  passageText: string,
  summary: string,
): Arrival {
  const terms = parseQuery(query);
  const headingHighlights = findMatches(terms, heading);
  const passageHighlights = findMatches(terms, passageText);
  const arrival = {
    headingHighlights,
    passageHighlights,
    summaryHighlights: findMatches(terms, summary),
  };
  if (passageText === '' || countTerms(headingHighlights) === terms.length) {
    return arrival;
  }
  const bestMatch = findBestMatch(passageHighlights);
  const isInPassage =
    countTerms(headingHighlights, passageHighlights) >=
    countTerms(headingHighlights, arrival.summaryHighlights);
  return {
    ...arrival,
    target: bestMatch && isInPassage ? getWordPoint(passageText, bestMatch) : 'summary',
  };
}

export function resolveArrival(
  bank: QuestionBank,
  heading: string,
  {sectionId, questionId, query, paragraph = 1}: RouteParams['Reader'],
): Arrival {
  const passageText = bank.getPassage(sectionId)?.passageText ?? '';
  const evidence = questionId === undefined ? undefined : bank.getQuestion(questionId)?.evidence;
  if (evidence) {
    return passageText === ''
      ? {target: 'questions'}
      : {passageHighlights: [evidence], target: getWordPoint(passageText, evidence)};
  }
  if (query !== undefined) {
    return resolveSearch(query, heading, passageText, bank.getSummary(sectionId) ?? '');
  }
  return paragraph > 1 ? {target: {paragraph, share: 0}} : {};
}
