import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectGuardStatus} from '../../entities/Device';
import {SHEMA_INTERVAL_RANGE, shemaIntervalSet} from '../../entities/Settings';
import {ChangeFooter, useRuleForm} from '../../features/Loosening/ui';
import {ShemaSwitchRow} from '../../features/ShemaReminder/ui';
import {parseInteger} from '../../shared/lib/integerRange';
import {useAppSelector} from '../../shared/store/hooks';
import {
  AppText,
  Callout,
  Card,
  DiscardPrompt,
  MinutesField,
  ScrollBody,
  StackScreen,
} from '../../shared/ui';
import {ShemaPreview} from './components/ShemaPreview';

const QUICK_CHOICES = [15, 30, 60, 120, 240];

export function ShemaScreen(): ReactElement {
  const {t} = useTranslation();
  const intervalMin = useAppSelector(state => state.settings.shemaIntervalMin);
  const isGuardOff = useAppSelector(state => selectGuardStatus(state) === 'off');
  const {control, isDirty, plan, submitForm} = useRuleForm(
    {interval: String(intervalMin)},
    ({interval}) => {
      const {value} = parseInteger(interval, SHEMA_INTERVAL_RANGE);
      return value === undefined ? [] : [shemaIntervalSet(value)];
    },
  );
  return (
    <StackScreen title={t('shema.title')}>
      <ScrollBody>
        {isGuardOff && <Callout tone="warning" icon="alert-outline" text={t('shema.needsGuard')} />}
        <Card flush>
          <ShemaSwitchRow />
        </Card>
        <MinutesField
          control={control}
          name="interval"
          label={t('shema.interval')}
          range={SHEMA_INTERVAL_RANGE}
          step={15}
          quickChoices={QUICK_CHOICES}
        />
        <ShemaPreview />
        <Callout tone="primary" icon="information-outline" text={t('shema.explanation')} />
        <AppText variant="small" color="textSecondary">
          {t('shema.conditions')}
        </AppText>
      </ScrollBody>
      {isDirty && <ChangeFooter plan={plan} onSave={submitForm} />}
      <DiscardPrompt hasChanges={isDirty} />
    </StackScreen>
  );
}
