import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {RuleEdit} from '../../../entities/PendingChange';
import {QUIZ_LENGTH} from '../../../entities/Quiz';
import {useAppDispatch, useAppSelector, useServices} from '../../../shared/store/hooks';
import {useToast} from '../../../shared/ui';
import {type ChangePlan, classifyChange} from '../lib/classifyChange';
import {selectRules} from '../lib/rules';
import {requestChange} from '../model/requestChange';

/** What submitting `edits` would do now. */
export function useChangePlan(edits: readonly RuleEdit[]): ChangePlan {
  const {bank} = useServices();
  return classifyChange(useAppSelector(selectRules), edits, bank.hasValidQuestions(QUIZ_LENGTH));
}

/** Returns a function that requests a change, then opens its quiz or reports the result. */
export function useSubmitChange(): (edits: readonly RuleEdit[]) => void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  return useCallback(
    edits => {
      Keyboard.dismiss();
      const outcome = dispatch(requestChange(edits));
      if (outcome === 'quiz') {
        navigation.navigate('LooseningQuiz');
      } else {
        showToast(t(outcome === 'immediate' ? 'common.saved' : 'change.outcome.refused'));
      }
    },
    [dispatch, navigation, showToast, t],
  );
}
