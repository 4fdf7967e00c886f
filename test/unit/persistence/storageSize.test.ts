import {expect, it} from '@jest/globals';
import {nanoid, type UnknownAction} from '@reduxjs/toolkit';
import {StateWriter} from '../../../src/app/persistence/stateWriter';
import {rootReducer} from '../../../src/app/store/rootReducer';
import {dayEnded, getDayTotals, timeCharged} from '../../../src/entities/DailyUsage';
import {logSlice} from '../../../src/entities/DiagnosticLog';
import {grantIssued} from '../../../src/entities/Grant';
import {answerRecorded, answersArchived, attemptFinished} from '../../../src/entities/QuizAttempt';
import {DAY_MS, MINUTE_MS} from '../../../src/shared/lib/time';
import {FakeStorage} from '../../standIns/FakeStorage';

const DAY_COUNT = 5 * 365;
const QUIZZES_PER_DAY = 50;
const QUESTION_COUNT = 2000;
const ENTRY_LIMIT_BYTES = 2 * 1024 * 1024;

function getQuestionId(index: number): string {
  return `tefilat_nashim-10-10-${index % QUESTION_COUNT}`;
}

function listDayActions(dayIndex: number): UnknownAction[] {
  const wallMs = Date.UTC(2027, 0, 1) + dayIndex * DAY_MS;
  const packageName = `com.example.application${dayIndex}`;
  const attempts = Array.from({length: QUIZZES_PER_DAY}, (_, quizIndex) =>
    attemptFinished({
      id: nanoid(),
      purpose: 'unlock',
      packageName,
      questionIds: [0, 1, 2].map(offset => getQuestionId(dayIndex + 3 * quizIndex + offset)),
      correctCount: 3,
      passed: true,
      startedAt: wallMs,
      finishedAt: wallMs,
    }),
  );
  return [
    ...attempts,
    // Answers are keyed by question, so two a day reach the size of a fully answered bank.
    answerRecorded({questionId: getQuestionId(2 * dayIndex), correct: false}),
    answerRecorded({questionId: getQuestionId(2 * dayIndex + 1), correct: false}),
    grantIssued({packageName, minutes: 5, grantedAt: wallMs}),
    timeCharged({packageName, elapsedMs: MINUTE_MS}),
    logSlice.actions.entryLogged({wallMs, code: 'guardFailed', detail: 'ש'.repeat(300)}),
  ];
}

it('five years of 50 quizzes a day keep every entry under 5% of the 2 MB limit', async () => {
  let state = rootReducer(undefined, {type: 'init'});
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    state = listDayActions(dayIndex).reduce(rootReducer, state);
    state = rootReducer(state, answersArchived(state.todayAnswers));
    state = rootReducer(state, dayEnded({...getDayTotals(state.today), dayKey: '2027-01-01'}));
  }
  const storage = new FakeStorage();
  const writer = new StateWriter(storage.connect(() => true));
  writer.recordChange();
  await writer.writePending(state);

  const entrySizes = Object.values(storage.entries).map(text => Buffer.byteLength(text));
  expect(Object.keys(state.pastAnswers)).toHaveLength(QUESTION_COUNT);
  expect(storage.entries).toHaveProperty('attempts');
  expect(Math.max(...entrySizes)).toBeLessThan(0.05 * ENTRY_LIMIT_BYTES);
});
