import {describe, expect, it, jest} from '@jest/globals';
import {appRemoved} from '../../../src/entities/GuardedApp';
import {getParentId, QuestionBank} from '../../../src/entities/QuestionBank';
import {selectQuiz} from '../../../src/entities/Quiz';
import {consentWithdrawn, protectionSet} from '../../../src/entities/Settings';
import {MINUTE_MS} from '../../../src/shared/lib/time';
import type {AppDriver} from '../../standIns/AppDriver';
import {flushMicrotasks} from '../../standIns/flushMicrotasks';
import {createBankReader, createQuestionIds} from '../support/createBankReader';
import {createGuardingDriver} from '../support/drivers';

const FIRST_ID = 'book-1-1-1';

function getWallQuestionIds({state}: AppDriver): string[] {
  const quiz = selectQuiz(state, {purpose: 'unlock', packageName: 'x'});
  return quiz?.items.map(({questionId}) => questionId) ?? [];
}

describe('validation', () => {
  it.each([
    {options: ['a', 'b', 'c']},
    {options: ['a', 'b', 'c', 'd', 'e']},
    {options: ['a', 'b', 'c', '']},
    {correctIndex: -1},
    {correctIndex: 4},
    {correctIndex: 1.5},
    {correctIndex: '1'},
    {sourceRef: ''},
    {sourceRef: ' '},
    {sourceRef: null},
    {text: ''},
  ])('skips an entry with %j and names the field', override => {
    const onInvalidQuestion = jest.fn();
    const readAsset = createBankReader([FIRST_ID], {[FIRST_ID]: override});
    expect(new QuestionBank(readAsset, onInvalidQuestion).getQuestion(FIRST_ID)).toBeUndefined();
    expect(onInvalidQuestion.mock.calls).toEqual([
      [expect.stringContaining(Object.keys(override).join())],
    ]);
  });

  it('builds the quiz from the valid entries', async () => {
    const readBankAsset = createBankReader(createQuestionIds(4), {[FIRST_ID]: {sourceRef: ''}});
    const driver = await createGuardingDriver({readBankAsset});
    driver.phone.openApp('x');
    expect(getWallQuestionIds(driver).sort()).toEqual(['book-2-1-1', 'book-3-1-1', 'book-4-1-1']);
  });

  it('logs an invalid entry once', async () => {
    const readBankAsset = createBankReader(createQuestionIds(4), {[FIRST_ID]: {sourceRef: ''}});
    const driver = await createGuardingDriver({readBankAsset});
    driver.phone.openApp('x');
    await flushMicrotasks();
    expect(driver.state.log.filter(({code}) => code === 'invalidQuestion')).toMatchObject([
      {detail: expect.stringContaining('book-1')},
    ]);
  });
});

describe('with fewer than three valid questions', () => {
  const readBankAsset = createBankReader(createQuestionIds(3), {[FIRST_ID]: {correctIndex: 4}});

  it('the wall covers the app and has no quiz', async () => {
    const driver = await createGuardingDriver({readBankAsset});
    driver.phone.openApp('x');
    expect(driver.phone.bridge.wall?.packageName).toBe('x');
    expect(driver.state.quizzes).toEqual({});
  });

  it('withdrawing consent under protection is immediate', async () => {
    const driver = await createGuardingDriver({readBankAsset});
    driver.requestEdits(protectionSet(true));
    expect(driver.requestEdits(consentWithdrawn())).toBe('immediate');
  });

  it('the uninstall page is not covered', async () => {
    const driver = await createGuardingDriver({readBankAsset});
    driver.requestEdits(protectionSet(true));
    driver.phone.openSettingsPage('appInfo');
    expect(driver.phone.bridge.wall).toBeNull();
  });

  it('other loosenings are not applied', async () => {
    const driver = await createGuardingDriver({readBankAsset});
    driver.requestEdits(appRemoved({packageName: 'x'}));
    expect(Object.keys(driver.state.guardedApps)).toEqual(['x']);
  });
});

describe('loading', () => {
  it("reads only the id list and the drawn questions' chapters for a quiz after a cold start", async () => {
    const readBankAsset = jest.fn(createBankReader(createQuestionIds(50)));
    const driver = await createGuardingDriver({readBankAsset});
    readBankAsset.mockClear();
    await driver.restartProcess();
    driver.phone.openApp('x');
    const studyAssets = getWallQuestionIds(driver).map(
      id => `study-${getParentId(getParentId(id))}`,
    );
    driver.passQuiz();
    expect(new Set(readBankAsset.mock.calls.flat())).toEqual(
      new Set(['questionIds', ...studyAssets]),
    );
  });
});

describe('after an update removes the questions of a failed quiz', () => {
  async function createUpdatedDriver() {
    const readBankAsset = jest.fn(createBankReader(['old-1-1-1', 'old-1-2-1', 'old-1-3-1']));
    const driver = await createGuardingDriver({readBankAsset});
    driver.phone.openApp('x');
    driver.answerQuestion(false);
    await flushMicrotasks();
    readBankAsset.mockImplementation(createBankReader(createQuestionIds(3)));
    await driver.restartProcess();
    return driver;
  }

  it('the history still names them', async () => {
    const {attempts, todayAnswers} = (await createUpdatedDriver()).state;
    expect(attempts[0]?.questionIds).toContain('old-1-1-1');
    expect(Object.entries(todayAnswers)).toEqual([[expect.stringMatching(/^old-/), false]]);
  });

  it('the next quiz can be passed', async () => {
    const driver = await createUpdatedDriver();
    await driver.phone.advanceTime(MINUTE_MS);
    driver.passQuiz();
    expect(driver.phone.bridge.wall).toBeNull();
  });
});
