import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectQuiz} from '../../entities/Quiz';
import {discardPendingChange, LOOSEN_TARGET} from '../../features/Loosening';
import {GatingQuiz} from '../../features/StudyQuiz/ui';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {Callout, StackScreen, useCloseScreen} from '../../shared/ui';
import {describeLoosening} from './lib/describeLoosening';

export function LooseningQuizScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const pendingChange = useAppSelector(state => state.pendingChange);
  const hasQuiz = useAppSelector(state => selectQuiz(state, LOOSEN_TARGET) !== undefined);
  // A pass clears the pending change while its last feedback is still on screen.
  const [description] = useState(() => pendingChange?.loosenings.map(describeLoosening).join('\n'));
  const isOpen = pendingChange !== null || hasQuiz;
  useCloseScreen(!isOpen);
  useEffect(() => () => dispatch(discardPendingChange()), [dispatch]);

  return (
    <StackScreen title={t('change.quizTitle')}>
      {isOpen && (
        <GatingQuiz
          target={LOOSEN_TARGET}
          header={<Callout tone="warning" icon="lock-open-variant-outline" text={description} />}
          reward={t('common.saved')}
          finishLabel={t('change.done')}
        />
      )}
    </StackScreen>
  );
}
