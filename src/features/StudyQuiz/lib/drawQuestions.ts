import {getParentId, type Question, type QuestionBank} from '../../../entities/QuestionBank';
import {QUIZ_LENGTH} from '../../../entities/Quiz';
import type {LastAnswers, QuizAttempt} from '../../../entities/QuizAttempt';
import {pickWeighted, type Random} from '../../../shared/lib/random';

const WEIGHTS = {missed: 12, unseen: 3, known: 1};

interface DrawOptions {
  candidateIds: readonly string[];
  recentAttempts: readonly QuizAttempt[];
  lastAnswers: LastAnswers;
  bank: Pick<QuestionBank, 'getQuestion'>;
  random: Random;
}

/**
 * Draws up to QUIZ_LENGTH valid questions. Where the candidates allow, they come from different
 * sections, and then from outside `recentAttempts`.
 */
export function drawQuestions({
  candidateIds,
  recentAttempts,
  lastAnswers,
  bank,
  random,
}: DrawOptions): Question[] {
  const recentIds = new Set(recentAttempts.flatMap(({questionIds}) => questionIds));
  const drawnSectionIds = new Set<string>();
  const questions: Question[] = [];

  const isNotRecent = (id: string): boolean => !recentIds.has(id);
  const isInNewSection = (id: string): boolean => !drawnSectionIds.has(getParentId(id));
  const getWeight = (id: string): number => {
    const wasCorrect = lastAnswers[id];
    if (wasCorrect === undefined) {
      return WEIGHTS.unseen;
    }
    return wasCorrect ? WEIGHTS.known : WEIGHTS.missed;
  };

  const remainingIds = [...candidateIds];
  while (questions.length < QUIZ_LENGTH) {
    const pool = filterIfAny(filterIfAny(remainingIds, isInNewSection), isNotRecent);
    const pickedId = pickWeighted(pool, getWeight, random);
    if (pickedId === undefined) {
      break;
    }
    remainingIds.splice(remainingIds.indexOf(pickedId), 1);
    const question = bank.getQuestion(pickedId);
    if (question) {
      questions.push(question);
      drawnSectionIds.add(question.sectionId);
    }
  }
  return questions;
}

/** Returns the ids that satisfy `predicate`, or all of `ids` when none does. */
function filterIfAny(ids: string[], predicate: (id: string) => boolean): string[] {
  const matches = ids.filter(predicate);
  return matches.length > 0 ? matches : ids;
}
