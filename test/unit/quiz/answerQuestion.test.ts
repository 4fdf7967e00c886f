import {describe, expect, it} from '@jest/globals';
import {appEdited} from '../../../src/entities/GuardedApp';
import {type QuizTarget, selectQuiz} from '../../../src/entities/Quiz';
import {LOOSEN_TARGET} from '../../../src/features/Loosening';
import {answerQuestion, continueGatingQuiz, openGatingQuiz} from '../../../src/features/StudyQuiz';
import {MINUTE_MS, SECOND_MS} from '../../../src/shared/lib/time';
import {LAUNCHER_PACKAGE} from '../../standIns/phoneState';
import {
  CORRECT_INDEX,
  createBankReader,
  createQuestionIds,
  WRONG_INDEX,
} from '../support/createBankReader';
import {createGuardingDriver} from '../support/drivers';

const TARGET: QuizTarget = {purpose: 'unlock', packageName: 'x'};

async function createDriverAtWall() {
  const driver = await createGuardingDriver({
    readBankAsset: createBankReader(createQuestionIds(12)),
  });
  driver.guardApp('y', 5);
  driver.phone.openApp('x');
  return driver;
}

/** The last answer is given, and its feedback is still on screen. */
async function createDriverAtPass() {
  const driver = await createDriverAtWall();
  driver.answerQuestion(true);
  driver.answerQuestion(true);
  driver.dispatch(answerQuestion(TARGET, CORRECT_INDEX));
  return driver;
}

describe('a wrong answer in a gating quiz', () => {
  it('records a failed attempt at once', async () => {
    const driver = await createDriverAtWall();
    driver.answerQuestion(true);
    driver.dispatch(answerQuestion(TARGET, WRONG_INDEX));
    expect(driver.state.attempts).toMatchObject([{...TARGET, passed: false, correctCount: 1}]);
  });

  it('keeps the question and the chosen option for the cooldown screen', async () => {
    const driver = await createDriverAtWall();
    const questionId = selectQuiz(driver.state, TARGET)?.items[0]?.questionId;
    driver.dispatch(answerQuestion(TARGET, WRONG_INDEX));
    expect(driver.state.cooldown).toMatchObject({questionId, chosenOption: 'wrong 1'});
  });

  it('allows a retry after exactly 30 s', async () => {
    const driver = await createDriverAtWall();
    driver.answerQuestion(false);
    await driver.phone.advanceTime(30 * SECOND_MS - 1);
    driver.dispatch(openGatingQuiz(TARGET));
    expect(selectQuiz(driver.state, TARGET)).toBeUndefined();
    await driver.phone.advanceTime(1);
    driver.dispatch(openGatingQuiz(TARGET));
    expect(selectQuiz(driver.state, TARGET)?.currentIndex).toBe(0);
  });

  it('delays the quiz of a loosening too', async () => {
    const driver = await createDriverAtWall();
    driver.answerQuestion(false);
    driver.requestEdits(appEdited({packageName: 'x', enabled: false}));
    expect(selectQuiz(driver.state, LOOSEN_TARGET)).toBeUndefined();
  });

  it("blocks answers to another app's open quiz", async () => {
    const driver = await createDriverAtWall();
    driver.phone.openApp('y');
    driver.answerQuestion(false);
    driver.phone.openApp('x');
    driver.dispatch(answerQuestion(TARGET, CORRECT_INDEX));
    expect(selectQuiz(driver.state, TARGET)?.items[0]?.answer).toBeNull();
  });
});

describe('a double tap', () => {
  it('keeps the first answer', async () => {
    const driver = await createDriverAtWall();
    driver.dispatch(answerQuestion(TARGET, CORRECT_INDEX));
    driver.dispatch(answerQuestion(TARGET, WRONG_INDEX));
    expect(selectQuiz(driver.state, TARGET)?.items.map(({answer}) => answer)).toEqual([
      {optionIndex: CORRECT_INDEX, correct: true},
      null,
      null,
    ]);
  });

  it('on Continue skips no question', async () => {
    const driver = await createDriverAtWall();
    driver.answerQuestion(true);
    driver.dispatch(continueGatingQuiz(TARGET));
    expect(selectQuiz(driver.state, TARGET)?.currentIndex).toBe(1);
  });

  it('on the last answer records one attempt', async () => {
    const driver = await createDriverAtPass();
    driver.dispatch(answerQuestion(TARGET, CORRECT_INDEX));
    expect(driver.state.attempts).toHaveLength(1);
  });
});

describe('a pass', () => {
  it('is not charged while its feedback is read', async () => {
    const driver = await createDriverAtPass();
    await driver.phone.advanceTime(2 * MINUTE_MS);
    expect(driver.state.grants.x?.remainingMs).toBe(5 * MINUTE_MS);
  });

  it('holds when the user leaves before Continue', async () => {
    const {phone} = await createDriverAtPass();
    phone.openApp(LAUNCHER_PACKAGE);
    phone.openApp('x');
    expect(phone.bridge.wall).toBeNull();
  });

  it('cannot be applied again after part of its grant was used', async () => {
    const driver = await createDriverAtPass();
    driver.phone.setScreenOn(false);
    driver.phone.setScreenOn(true);
    await driver.phone.advanceTime(MINUTE_MS);
    driver.dispatch(continueGatingQuiz(TARGET));
    expect(driver.state.grants.x?.remainingMs).toBe(4 * MINUTE_MS);
  });
});

describe('an unfinished unlock quiz', () => {
  it('resumes unchanged after the screen was off', async () => {
    const driver = await createDriverAtWall();
    driver.answerQuestion(true);
    const items = selectQuiz(driver.state, TARGET)?.items;
    driver.phone.setScreenOn(false);
    await driver.phone.advanceTime(10 * MINUTE_MS);
    driver.phone.setScreenOn(true);
    expect(selectQuiz(driver.state, TARGET)).toMatchObject({items, currentIndex: 1});
  });
});
