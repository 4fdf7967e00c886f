import {type BankAssetReader, getParentId, type Question} from '../../../src/entities/QuestionBank';

export const CORRECT_INDEX = 0;
export const WRONG_INDEX = 1;

function createQuestion(id: string): Question {
  return {
    id,
    sectionId: getParentId(id),
    sectionTitle: 'title',
    text: `question ${id}`,
    options: ['right', 'wrong 1', 'wrong 2', 'wrong 3'],
    correctIndex: CORRECT_INDEX,
    explanation: 'explanation',
    sourceRef: 'source',
    sourceExcerpt: null,
    evidence: {paragraph: 1, fromWord: 1, toWord: 1},
  };
}

/** One question in each of `count` chapters. */
export function createQuestionIds(count: number): string[] {
  return Array.from({length: count}, (_, index) => `book-${index + 1}-1-1`);
}

/** `overridesById` replaces fields of single questions, with invalid values too. */
export function createBankReader(
  questionIds: string[],
  overridesById: Record<string, object> = {},
): BankAssetReader {
  const studyAssets: Record<string, {summaries: object; questions: object[]}> = {};
  for (const id of questionIds) {
    const name = `study-${getParentId(getParentId(id))}`;
    studyAssets[name] ??= {summaries: {}, questions: []};
    studyAssets[name].questions.push({...createQuestion(id), ...overridesById[id]});
  }
  return name => (name === 'questionIds' ? questionIds : studyAssets[name]);
}
