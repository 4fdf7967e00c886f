import {pendingChangeSet, type RuleEdit} from '../../../entities/PendingChange';
import {QUIZ_LENGTH, quizClosed, type QuizTarget} from '../../../entities/Quiz';
import {openGatingQuiz} from '../../StudyQuiz';
import {type ChangeOutcome, classifyChange, isRefusedUntilMidnight} from '../lib/classifyChange';
import {selectRules} from '../lib/rules';

export const LOOSEN_TARGET: QuizTarget = {purpose: 'loosen'};

export function discardPendingChange(): AppThunk {
  return dispatch => {
    dispatch(pendingChangeSet(null));
    dispatch(quizClosed(LOOSEN_TARGET));
  };
}

/** Applies the tightening part of `edits`, and opens a quiz for the rest unless it is refused. */
export function requestChange(edits: readonly RuleEdit[]): AppThunk<ChangeOutcome> {
  return (dispatch, getState, {bank}) => {
    dispatch(discardPendingChange());
    const plan = classifyChange(
      selectRules(getState()),
      edits,
      bank.hasValidQuestions(QUIZ_LENGTH),
    );
    plan.immediateEdits.forEach(edit => dispatch(edit));
    if (plan.outcome === 'quiz') {
      dispatch(pendingChangeSet(plan.deferred));
      dispatch(openGatingQuiz(LOOSEN_TARGET));
    }
    return plan.outcome;
  };
}

/** In split screen the budget can run out while a change waits for its quiz. */
export function discardRefusedChange(): AppThunk {
  return (dispatch, getState) => {
    const {pendingChange} = getState();
    if (
      pendingChange &&
      isRefusedUntilMidnight(selectRules(getState()), pendingChange.loosenings)
    ) {
      dispatch(discardPendingChange());
    }
  };
}
