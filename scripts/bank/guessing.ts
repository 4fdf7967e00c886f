import {tokenizeText} from '../../src/shared/lib/normalizeText';
import type {BareQuestion} from './source.types';

export const MAX_GUESSING_SCORE = 0.3;

const ABSOLUTE_WORDS = 'רק תמיד בלבד לעולם כלל';

/** Rates one option; a guesser picks the option with the highest rating. */
type Strategy = (option: string, question: BareQuestion) => number;

function countSharedWords(first: string, second: string): number {
  const secondWords = new Set(tokenizeText(second));
  return [...new Set(tokenizeText(first))].filter(word => secondWords.has(word)).length;
}

const STRATEGIES: Record<string, Strategy> = {
  longest: option => option.length,
  shortest: option => -option.length,
  mostLikeQuestion: (option, {text}) => countSharedWords(option, text),
  mostLikeOtherOptions: (option, {options}) =>
    options
      .filter(other => other !== option)
      .reduce((sum, other) => sum + countSharedWords(option, other), 0),
  fewestAbsoluteWords: option => -countSharedWords(option, ABSOLUTE_WORDS),
};

function scoreQuestion(question: BareQuestion, rateOption: Strategy): number {
  const ratings = question.options.map(option => rateOption(option, question));
  const bestRating = Math.max(...ratings);
  const tieCount = ratings.filter(rating => rating === bestRating).length;
  return ratings[question.correctIndex] === bestRating ? 1 / tieCount : 0;
}

export interface GuessingResult {
  strategy: string;
  /** The share of right answers, from 0 to 1. Ties share the point. */
  score: number;
  /** Questions that the strategy answers rightly without a tie. */
  solvedIds: string[];
}

export function scoreGuessing(questions: BareQuestion[]): GuessingResult[] {
  return Object.entries(STRATEGIES).map(([strategy, rateOption]) => {
    const scores = questions.map(question => scoreQuestion(question, rateOption));
    return {
      strategy,
      score: scores.reduce((sum, score) => sum + score, 0) / questions.length,
      solvedIds: questions.filter((_, index) => scores[index] === 1).map(({id}) => id),
    };
  });
}
