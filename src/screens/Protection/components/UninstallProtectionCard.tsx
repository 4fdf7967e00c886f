import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectGuardStatus} from '../../../entities/Device';
import {protectionSet} from '../../../entities/Settings';
import {useSubmitChange} from '../../../features/Loosening/ui';
import {useAppSelector} from '../../../shared/store/hooks';
import {AppText, Callout, Card, Column, SwitchRow} from '../../../shared/ui';

export function UninstallProtectionCard(): ReactElement {
  const {t} = useTranslation();
  const submitChange = useSubmitChange();
  const enabled = useAppSelector(state => state.settings.uninstallProtection);
  const status = useAppSelector(selectGuardStatus);
  return (
    <Column gap="sm">
      <Card flush>
        <SwitchRow
          icon="shield-lock-outline"
          tone="accent"
          title={t('protection.toggle')}
          caption={t('protection.toggleCaption')}
          value={enabled}
          onChange={value => submitChange([protectionSet(value)])}
        />
      </Card>
      {enabled && status !== 'on' && (
        <Callout tone="warning" icon="alert-outline" text={t('protection.needsService')} />
      )}
      <AppText variant="small" color="textSecondary">
        {t('protection.coverage')}
      </AppText>
    </Column>
  );
}
