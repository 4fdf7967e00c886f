import {describe, expect, it} from '@jest/globals';
import {getParentId, QuestionBank} from '../../../src/entities/QuestionBank';
import {selectQuiz} from '../../../src/entities/Quiz';
import type {LastAnswers} from '../../../src/entities/QuizAttempt';
import {startQuiz} from '../../../src/features/StudyQuiz';
import {drawQuestions} from '../../../src/features/StudyQuiz/lib/drawQuestions';
import {MINUTE_MS} from '../../../src/shared/lib/time';
import {createSeededRandom} from '../../standIns/seededRandom';
import {createBankReader, createQuestionIds} from '../support/createBankReader';
import {createGuardingDriver} from '../support/drivers';

/** Returns the question ids of `drawCount` independent draws. */
function drawRepeatedly(candidateIds: string[], drawCount: number, lastAnswers: LastAnswers = {}) {
  const bank = new QuestionBank(createBankReader(candidateIds), () => {});
  const random = createSeededRandom(7);
  return Array.from({length: drawCount}, () =>
    drawQuestions({
      candidateIds,
      recentAttempts: [],
      getLastAnswer: id => lastAnswers[id],
      bank,
      random,
    }).map(({id}) => id),
  );
}

/** Fails `attemptCount` quizzes in a row, and returns the question ids of each. */
async function failQuizzes(questionCount: number, attemptCount: number): Promise<string[][]> {
  const readBankAsset = createBankReader(createQuestionIds(questionCount));
  const driver = await createGuardingDriver({readBankAsset});
  const draws: string[][] = [];
  driver.phone.openApp('x');
  while (draws.length < attemptCount) {
    driver.answerQuestion(false);
    draws.push(driver.state.attempts.at(-1)?.questionIds ?? []);
    await driver.phone.advanceTime(MINUTE_MS);
  }
  return draws;
}

describe('the draw', () => {
  it('repeats no question of the last 20 attempts, in the smallest bank that allows it', async () => {
    const draws = await failQuizzes(63, 50);
    const distinctCounts = draws
      .slice(20)
      .map((_, index) => new Set(draws.slice(index, index + 21).flat()).size);
    expect(new Set(distinctCounts)).toEqual(new Set([63]));
  });

  it('has three different questions when every question is recent', async () => {
    const draws = await failQuizzes(4, 5);
    expect(draws.map(ids => new Set(ids).size)).toEqual([3, 3, 3, 3, 3]);
  });

  it('takes three sections although one holds most questions', () => {
    const largeSectionIds = Array.from({length: 30}, (_, index) => `book-1-1-${index + 1}`);
    const draws = drawRepeatedly([...largeSectionIds, 'book-1-2-1', 'book-1-3-1'], 50);
    expect(new Set(draws.map(ids => new Set(ids.map(getParentId)).size))).toEqual(new Set([3]));
  });

  it('takes three questions of one section when there is no other', () => {
    const candidateIds = ['book-1-1-1', 'book-1-1-2', 'book-1-1-3'];
    expect(drawRepeatedly(candidateIds, 1).flat().sort()).toEqual(candidateIds);
  });

  it('weights a missed question above an unseen one, and that above a known one', () => {
    const [missedId, unseenId, knownId] = ['book-1-1-1', 'book-1-2-1', 'book-1-3-1'];
    const lastAnswers = {[missedId]: false, [knownId]: true};
    const draws = drawRepeatedly([missedId, unseenId, knownId], 1000, lastAnswers);
    const countFirstPicks = (id: string) => draws.filter(([firstId]) => firstId === id).length;
    expect(countFirstPicks(missedId)).toBeGreaterThan(2 * countFirstPicks(unseenId));
    expect(countFirstPicks(unseenId)).toBeGreaterThan(2 * countFirstPicks(knownId));
    expect(countFirstPicks(knownId)).toBeGreaterThan(0);
  });

  it("shuffles a question's options into every one of the 24 orders", async () => {
    const questionIds = createQuestionIds(1);
    const driver = await createGuardingDriver({readBankAsset: createBankReader(questionIds)});
    const orders = Array.from({length: 300}, () => {
      driver.dispatch(startQuiz({purpose: 'practice'}, questionIds));
      return selectQuiz(driver.state, {purpose: 'practice'})?.items[0]?.optionOrder ?? [];
    });
    expect(new Set(orders.map(order => order.join(''))).size).toBe(24);
    expect(new Set(orders.map(order => [...order].sort().join('')))).toEqual(new Set(['0123']));
  });
});
