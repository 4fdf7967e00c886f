import {describe, expect, it} from '@jest/globals';
import {appRemoved} from '../../../src/entities/GuardedApp';
import {quizAdvanced, type QuizTarget, selectQuiz} from '../../../src/entities/Quiz';
import {answerQuestion, startQuiz} from '../../../src/features/StudyQuiz';
import type {AppDriver} from '../../standIns/AppDriver';
import {
  CORRECT_INDEX,
  createBankReader,
  createQuestionIds,
  WRONG_INDEX,
} from '../support/createBankReader';
import {createGuardingDriver} from '../support/drivers';

const TARGET: QuizTarget = {purpose: 'practice'};
const QUESTION_IDS = createQuestionIds(12);
const ALL_CORRECT = [CORRECT_INDEX, CORRECT_INDEX, CORRECT_INDEX];
const readBankAsset = createBankReader(QUESTION_IDS);

function runPractice({dispatch}: AppDriver, optionIndexes: number[]): void {
  dispatch(startQuiz(TARGET, QUESTION_IDS));
  for (const optionIndex of optionIndexes) {
    dispatch(answerQuestion(TARGET, optionIndex));
    dispatch(quizAdvanced(TARGET));
  }
}

describe('practice', () => {
  it('runs all three questions after a wrong answer', async () => {
    const driver = await createGuardingDriver({readBankAsset});
    runPractice(driver, [WRONG_INDEX, CORRECT_INDEX, CORRECT_INDEX]);
    expect(driver.state.attempts).toMatchObject([{...TARGET, correctCount: 2, passed: false}]);
  });

  it('starts no cooldown', async () => {
    const driver = await createGuardingDriver({readBankAsset});
    runPractice(driver, [WRONG_INDEX]);
    expect(driver.state.cooldown).toBeNull();
  });

  it('runs during a cooldown without ending it', async () => {
    const driver = await createGuardingDriver({readBankAsset});
    driver.phone.openApp('x');
    driver.answerQuestion(false);
    runPractice(driver, ALL_CORRECT);
    expect(driver.state.attempts.at(-1)).toMatchObject({...TARGET, passed: true});
    expect(driver.state.cooldown).not.toBeNull();
  });

  it('grants no time', async () => {
    const driver = await createGuardingDriver({readBankAsset});
    driver.phone.openApp('x');
    runPractice(driver, ALL_CORRECT);
    expect(driver.state.grants).toEqual({});
  });

  it('applies no pending change', async () => {
    const driver = await createGuardingDriver({readBankAsset});
    driver.requestEdits(appRemoved({packageName: 'x'}));
    runPractice(driver, ALL_CORRECT);
    expect(Object.keys(driver.state.guardedApps)).toEqual(['x']);
  });

  it('runs with fewer than three candidates', async () => {
    const driver = await createGuardingDriver({readBankAsset});
    driver.dispatch(startQuiz(TARGET, QUESTION_IDS.slice(0, 2)));
    expect(selectQuiz(driver.state, TARGET)?.items).toHaveLength(2);
  });
});
