import {expect, it} from '@jest/globals';
import {answerRecorded, selectLastAnswer} from '../../../src/entities/QuizAttempt';
import {DAY_MS} from '../../../src/shared/lib/time';
import {AppDriver} from '../../standIns/AppDriver';

const questionId = 'sample-1-1-1';

async function missQuestionYesterday() {
  const driver = await AppDriver.create();
  driver.dispatch(answerRecorded({questionId, correct: false}));
  await driver.phone.advanceTime(DAY_MS);
  await driver.restartProcess();
  return driver;
}

it("midnight moves today's answers to the stored history", async () => {
  const {todayAnswers, pastAnswers} = (await missQuestionYesterday()).state;
  expect({todayAnswers, pastAnswers}).toEqual({
    todayAnswers: {},
    pastAnswers: {[questionId]: false},
  });
});

it("today's answer overrides an earlier one", async () => {
  const driver = await missQuestionYesterday();
  expect(selectLastAnswer(driver.state, questionId)).toBe(false);
  driver.dispatch(answerRecorded({questionId, correct: true}));
  expect(selectLastAnswer(driver.state, questionId)).toBe(true);
});
