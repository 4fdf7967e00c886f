import type {QuestionBank} from '../../../entities/QuestionBank';
import {quizClosed, type QuizTarget, selectQuiz} from '../../../entities/Quiz';
import {selectLearning} from '../../LearningProgress';
import {startQuiz} from '../../StudyQuiz';

export const PRACTICE_TARGET: QuizTarget = {purpose: 'practice'};

export type PracticeScope =
  {kind: 'all'} | {kind: 'mistakes'} | {kind: 'book' | 'chapter' | 'section'; id: string};

export function selectScopeQuestionIds(
  state: RootState,
  bank: QuestionBank,
  scope: PracticeScope,
): readonly string[] {
  switch (scope.kind) {
    case 'all':
      return bank.getQuestionIds();
    case 'mistakes':
      return selectLearning(state, bank).missedQuestionIds;
    default:
      return bank.getQuestionIdsIn(scope.id);
  }
}

/** Returns false, and leaves no practice open, when `scope` has no valid question. */
export function startPractice(scope: PracticeScope): AppThunk<boolean> {
  return (dispatch, getState, {bank}) => {
    dispatch(quizClosed(PRACTICE_TARGET));
    dispatch(startQuiz(PRACTICE_TARGET, selectScopeQuestionIds(getState(), bank, scope)));
    return selectQuiz(getState(), PRACTICE_TARGET) !== undefined;
  };
}
