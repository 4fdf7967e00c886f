import type {ReactElement} from 'react';
import {ScreenFooter} from '../../../shared/ui';
import type {PracticeScope} from '../model/startPractice';
import {PracticeButton} from './PracticeButton';
import {useHasQuestions} from './useHasQuestions';

/** Renders nothing when `scope` has no questions. */
export function PracticeFooter({scope}: {scope: PracticeScope}): ReactElement | null {
  const hasQuestions = useHasQuestions(scope);
  return hasQuestions ? (
    <ScreenFooter>
      <PracticeButton scope={scope} />
    </ScreenFooter>
  ) : null;
}
