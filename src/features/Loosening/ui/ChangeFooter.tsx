import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton, Callout, type IconName, ScreenFooter, type Tone} from '../../../shared/ui';
import type {ChangeOutcome, ChangePlan} from '../lib/classifyChange';

const OUTCOME_APPEARANCE: Record<ChangeOutcome, {tone: Tone; icon: IconName}> = {
  immediate: {tone: 'success', icon: 'lightning-bolt'},
  quiz: {tone: 'warning', icon: 'school-outline'},
  refused: {tone: 'error', icon: 'weather-night'},
};

interface ChangeFooterProps {
  /** A plan with no edits, as for an invalid form, shows the button alone. */
  plan: ChangePlan;
  onSave: () => void;
}

/** The save button of a form, under a line that says what saving will do. */
export function ChangeFooter({plan, onSave}: ChangeFooterProps): ReactElement {
  const {t} = useTranslation();
  const {outcome} = plan;
  const hasImmediateEdits = plan.immediateEdits.length > 0;
  const text =
    outcome !== 'immediate' && hasImmediateEdits
      ? t(`change.partialOutcome.${outcome}`)
      : t(`change.outcome.${outcome}`);
  return (
    <ScreenFooter>
      {(hasImmediateEdits || outcome !== 'immediate') && (
        <Callout {...OUTCOME_APPEARANCE[outcome]} text={text} limitScale />
      )}
      <ActionButton
        label={t(outcome === 'quiz' ? 'change.saveWithQuiz' : 'common.save')}
        disabled={outcome === 'refused' && !hasImmediateEdits}
        onPress={onSave}
      />
    </ScreenFooter>
  );
}
