import {useAppSelector, useServices} from '../../../shared/store/hooks';
import {type PracticeScope, selectScopeQuestionIds} from '../model/startPractice';

export function useHasQuestions(scope: PracticeScope): boolean {
  const {bank} = useServices();
  return useAppSelector(state => selectScopeQuestionIds(state, bank, scope).length > 0);
}
