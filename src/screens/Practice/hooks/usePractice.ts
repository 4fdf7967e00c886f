import {useCallback, useLayoutEffect, useState} from 'react';
import {
  isQuizFullyAnswered,
  type Quiz,
  quizAdvanced,
  quizClosed,
  selectQuiz,
} from '../../../entities/Quiz';
import {PRACTICE_TARGET, type PracticeScope, startPractice} from '../../../features/Practice';
import {useAppDispatch, useAppSelector} from '../../../shared/store/hooks';

/** The result keeps its own copy of the quiz, since another practice can open on top of it. */
type PracticeStage = {name: 'asking' | 'empty'} | {name: 'result'; quiz: Quiz};

interface Practice {
  stage: PracticeStage;
  openQuiz: Quiz | undefined;
  advanceQuiz: () => void;
  startRound: () => void;
}

export function usePractice(scope: PracticeScope): Practice {
  const dispatch = useAppDispatch();
  const openQuiz = useAppSelector(state => selectQuiz(state, PRACTICE_TARGET));
  const [stage, setStage] = useState<PracticeStage>({name: 'asking'});

  const startRound = useCallback(() => {
    const hasStarted = dispatch(startPractice(scope));
    setStage({name: hasStarted ? 'asking' : 'empty'});
  }, [dispatch, scope]);

  useLayoutEffect(() => {
    startRound();
    return () => {
      dispatch(quizClosed(PRACTICE_TARGET));
    };
  }, [dispatch, startRound]);

  function advanceQuiz(): void {
    if (openQuiz && isQuizFullyAnswered(openQuiz)) {
      setStage({name: 'result', quiz: openQuiz});
      dispatch(quizClosed(PRACTICE_TARGET));
    } else {
      dispatch(quizAdvanced(PRACTICE_TARGET));
    }
  }

  return {stage, openQuiz, advanceQuiz, startRound};
}
