import {findSection, getParentId, type QuestionBank} from '../../../entities/QuestionBank';
import type {LastAnswers} from '../../../entities/QuizAttempt';

export type SectionStatus = 'learnt' | 'missed';

export interface Learning {
  /** A section that was never answered or marked has no entry. */
  statusBySection: ReadonlyMap<string, SectionStatus>;
  /** By chapter id and by book id; one with no learnt section has no entry. */
  learntCounts: ReadonlyMap<string, number>;
  totalLearntCount: number;
  /** The questions last answered wrongly, in the order of the bank. */
  missedQuestionIds: string[];
}

/**
 * A section is 'missed' while the last answer to any of its questions is wrong. Otherwise it is
 * 'learnt' once one was right or the user marked it. Ignores ids outside `bank`, and loads no
 * chapter.
 */
export function summarizeLearning(
  bank: QuestionBank,
  lastAnswers: LastAnswers,
  markedLearntIds: readonly string[],
): Learning {
  const catalog = bank.getCatalog();
  const questionIds = bank.getQuestionIds();
  const missedQuestionIds = questionIds.filter(id => lastAnswers[id] === false);

  const statusBySection = new Map<string, SectionStatus>();
  markedLearntIds
    .filter(id => findSection(catalog, id))
    .concat(questionIds.filter(id => lastAnswers[id]).map(getParentId))
    .forEach(id => statusBySection.set(id, 'learnt'));
  missedQuestionIds.forEach(id => statusBySection.set(getParentId(id), 'missed'));

  const learntIds = [...statusBySection.keys()].filter(id => statusBySection.get(id) === 'learnt');
  const chapterIds = learntIds.map(getParentId);
  const learntCounts = new Map<string, number>();
  for (const id of [...chapterIds, ...chapterIds.map(getParentId)]) {
    learntCounts.set(id, (learntCounts.get(id) ?? 0) + 1);
  }
  return {statusBySection, learntCounts, totalLearntCount: learntIds.length, missedQuestionIds};
}
