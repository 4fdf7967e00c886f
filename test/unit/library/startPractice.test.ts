import {quizAdvanced, selectQuiz} from '../../../src/entities/Quiz';
import {answerRecorded} from '../../../src/entities/QuizAttempt';
import {PRACTICE_TARGET, type PracticeScope, startPractice} from '../../../src/features/Practice';
import {answerQuestion} from '../../../src/features/StudyQuiz';
import type {AppDriver} from '../../standIns/AppDriver';
import {CORRECT_INDEX, WRONG_INDEX} from '../support/createBankReader';
import {createGuardingDriver} from '../support/drivers';
import {createLibrary} from './createLibrary';

const {readBankAsset} = createLibrary({
  'a-1-1': {questionCount: 1},
  'a-1-2': {},
  'a-1-10': {questionCount: 1},
  'a-10-1': {questionCount: 1},
  'b-1-1': {questionCount: 1},
});

let driver: AppDriver;

beforeEach(async () => {
  driver = await createGuardingDriver({readBankAsset});
});

function drawIds(scope: PracticeScope) {
  driver.dispatch(startPractice(scope));
  return selectQuiz(driver.state, PRACTICE_TARGET)
    ?.items.map(item => item.questionId)
    .sort();
}

function playRound(...optionIndexes: number[]) {
  driver.dispatch(startPractice({kind: 'all'}));
  for (const optionIndex of optionIndexes) {
    driver.dispatch(answerQuestion(PRACTICE_TARGET, optionIndex));
    driver.dispatch(quizAdvanced(PRACTICE_TARGET));
  }
}

test.each([
  ['section', 'a-1-1', ['a-1-1-1']],
  ['chapter', 'a-1', ['a-1-1-1', 'a-1-10-1']],
  ['book', 'a', ['a-1-1-1', 'a-1-10-1', 'a-10-1-1']],
] as const)('draws only from the %s %s', (kind, id, expectedIds) => {
  expect(drawIds({kind, id})).toEqual(expectedIds);
});

test('draws only the mistakes that are still in the bank', () => {
  driver.dispatch(answerRecorded({questionId: 'a-1-1-1', correct: true}));
  driver.dispatch(answerRecorded({questionId: 'b-1-1-1', correct: false}));
  driver.dispatch(answerRecorded({questionId: 'b-1-1-9', correct: false}));
  expect(drawIds({kind: 'mistakes'})).toEqual(['b-1-1-1']);
});

test('a scope without questions leaves no earlier practice open', () => {
  driver.dispatch(startPractice({kind: 'all'}));
  expect(drawIds({kind: 'section', id: 'a-1-2'})).toBeUndefined();
});

test('a perfect round grants nothing and is not counted as a pass', () => {
  playRound(CORRECT_INDEX, CORRECT_INDEX, CORRECT_INDEX);
  expect(driver.state.attempts).toMatchObject([{passed: true}]);
  expect(driver.state.grants).toEqual({});
  expect(driver.state.today.passCount).toBe(0);
});

test('a wrong answer neither ends the round nor starts the cooldown', () => {
  playRound(WRONG_INDEX, CORRECT_INDEX, CORRECT_INDEX);
  expect(driver.state.attempts).toMatchObject([{correctCount: 2}]);
  expect(driver.state.cooldown).toBeNull();
});
