import {getParentId, type Question, type QuestionBank} from '../../../entities/QuestionBank';
import {QUIZ_LENGTH} from '../../../entities/Quiz';
import type {QuizAttempt} from '../../../entities/QuizAttempt';
import type {Random} from '../../../shared/lib/random';

interface DrawOptions {
  candidateIds: readonly string[];
  recentAttempts: readonly QuizAttempt[];
  getLastAnswer: (questionId: string) => boolean | undefined;
  bank: Pick<QuestionBank, 'getQuestion'>;
  random: Random;
}

/** Missed, unseen and known questions are drawn in the ratio 12:3:1. */
function getAcceptanceProbability(wasCorrect: boolean | undefined): number {
  if (wasCorrect === undefined) {
    return 3 / 12;
  }
  return wasCorrect ? 1 / 12 : 1;
}

/**
 * Draws up to QUIZ_LENGTH valid questions. Where the candidates allow, they come from different
 * sections, and then from outside `recentAttempts`. Rejection sampling looks at a few dozen ids,
 * however large the bank is.
 */
export function drawQuestions({
  candidateIds,
  recentAttempts,
  getLastAnswer,
  bank,
  random,
}: DrawOptions): Question[] {
  const recentIds = new Set(recentAttempts.flatMap(({questionIds}) => questionIds));
  const questions: Question[] = [];
  const getPenalty = (id: string): number => {
    const repeatsSection = questions.some(({sectionId}) => sectionId === getParentId(id));
    return (repeatsSection ? 2 : 0) + (recentIds.has(id) ? 1 : 0);
  };

  let pool = [...candidateIds];
  for (let allowedPenalty = 0; pool.length > 0; allowedPenalty += 1) {
    const skippedIds: string[] = [];
    while (pool.length > 0 && questions.length < QUIZ_LENGTH) {
      const index = Math.floor(random() * pool.length);
      const id = pool[index]!;
      if (getPenalty(id) > allowedPenalty) {
        pool.splice(index, 1);
        skippedIds.push(id);
      } else if (random() < getAcceptanceProbability(getLastAnswer(id))) {
        pool.splice(index, 1);
        const question = bank.getQuestion(id);
        if (question) {
          questions.push(question);
        }
      }
    }
    pool = skippedIds;
  }
  return questions;
}
