import {
  cooldownCleared,
  getCooldownRemainingMs,
  QUIZ_LENGTH,
  quizStarted,
  type QuizTarget,
  selectQuiz,
} from '../../../entities/Quiz';
import {selectLastAnswer} from '../../../entities/QuizAttempt';
import {shuffleItems} from '../../../shared/lib/random';
import {drawQuestions} from '../lib/drawQuestions';

/** Replaces the quiz of `target`. Only practice may run with fewer than QUIZ_LENGTH questions. */
export function startQuiz(target: QuizTarget, candidateIds: readonly string[]): AppThunk {
  return (dispatch, getState, {bank, clock, random}) => {
    const state = getState();
    const questions = drawQuestions({
      candidateIds,
      recentAttempts: state.attempts,
      getLastAnswer: id => selectLastAnswer(state, id),
      bank,
      random,
    });
    if (questions.length < (target.purpose === 'practice' ? 1 : QUIZ_LENGTH)) {
      return;
    }
    const items = questions.map(({id, options}) => ({
      questionId: id,
      optionOrder: shuffleItems([...options.keys()], random),
      answer: null,
    }));
    dispatch(
      quizStarted({target, quiz: {startedAt: clock.readClock().wallMs, items, currentIndex: 0}}),
    );
  };
}

/** Resumes or starts the gating quiz of `target`. Does nothing while the cooldown runs. */
export function openGatingQuiz(target: QuizTarget): AppThunk {
  return (dispatch, getState, {bank, clock}) => {
    if (getCooldownRemainingMs(getState().cooldown, clock.readClock()) > 0) {
      return;
    }
    dispatch(cooldownCleared());
    if (!selectQuiz(getState(), target)) {
      dispatch(startQuiz(target, bank.getQuestionIds()));
    }
  };
}
