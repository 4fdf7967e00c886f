import {nanoid} from '@reduxjs/toolkit';
import {grantIssued} from '../../../entities/Grant';
import {pendingChangeSet} from '../../../entities/PendingChange';
import {
  cooldownStarted,
  countCorrectAnswers,
  isQuizFullyAnswered,
  isQuizPassed,
  questionAnswered,
  type Quiz,
  quizAdvanced,
  quizClosed,
  type QuizTarget,
  selectQuiz,
} from '../../../entities/Quiz';
import {answerRecorded, attemptFinished, type QuizAttempt} from '../../../entities/QuizAttempt';
import {uninstallGraceStarted} from '../../../entities/Wall';

function createAttempt(target: QuizTarget, quiz: Quiz, finishedAt: number): QuizAttempt {
  return {
    ...target,
    id: nanoid(),
    questionIds: quiz.items.map(({questionId}) => questionId),
    correctCount: countCorrectAnswers(quiz),
    passed: isQuizPassed(quiz),
    startedAt: quiz.startedAt,
    finishedAt,
  };
}

/** Gives what a pass buys. Idempotent. */
function applyPass(target: QuizTarget): AppThunk {
  return (dispatch, getState, {clock}) => {
    const {guardedApps, pendingChange} = getState();
    const app = target.purpose === 'unlock' ? guardedApps[target.packageName] : undefined;
    if (app) {
      dispatch(
        grantIssued({
          packageName: app.packageName,
          minutes: app.minutesPerPass,
          grantedAt: clock.readClock().wallMs,
        }),
      );
    } else if (target.purpose === 'uninstall') {
      dispatch(uninstallGraceStarted(clock.readClock()));
    } else if (target.purpose === 'loosen') {
      pendingChange?.edits.forEach(edit => dispatch(edit));
      dispatch(pendingChangeSet(null));
    }
  };
}

/** Answers the current question. A wrong answer fails a gating quiz at once. */
export function answerQuestion(target: QuizTarget, optionIndex: number): AppThunk {
  return (dispatch, getState, {bank, clock}) => {
    const isGating = target.purpose !== 'practice';
    const quiz = selectQuiz(getState(), target);
    const item = quiz?.items[quiz.currentIndex];
    const question = item && bank.getQuestion(item.questionId);
    if (!quiz || !question || item.answer || (isGating && getState().cooldown)) {
      return;
    }
    const correct = optionIndex === question.correctIndex;
    dispatch(questionAnswered({target, answer: {optionIndex, correct}}));
    dispatch(answerRecorded({questionId: question.id, correct}));

    const now = clock.readClock();
    const answeredQuiz = selectQuiz(getState(), target) ?? quiz;
    const failed = isGating && !correct;
    if (failed || isQuizFullyAnswered(answeredQuiz)) {
      dispatch(attemptFinished(createAttempt(target, answeredQuiz, now.wallMs)));
    }
    if (failed) {
      const chosenOption = question.options[optionIndex] ?? '';
      dispatch(cooldownStarted({startedAt: now, questionId: question.id, chosenOption}));
      dispatch(quizClosed(target));
    } else if (isQuizPassed(answeredQuiz)) {
      dispatch(applyPass(target));
    }
  };
}

/** Leaves the feedback of a gating quiz: for the next question or, after a pass, for its target. */
export function continueGatingQuiz(target: QuizTarget): AppThunk {
  return (dispatch, getState) => {
    if (isQuizPassed(selectQuiz(getState(), target))) {
      // Applied again, so that reading the last explanation costs none of the time it bought.
      dispatch(applyPass(target));
      dispatch(quizClosed(target));
    } else {
      dispatch(quizAdvanced(target));
    }
  };
}
