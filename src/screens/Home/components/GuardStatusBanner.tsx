import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectGuardStatus} from '../../../entities/Device';
import {selectHasConsent} from '../../../entities/Settings';
import {useEnableService} from '../../../features/Consent/ui';
import {useAppSelector} from '../../../shared/store/hooks';
import {ActionButton, Callout} from '../../../shared/ui';

const APPEARANCE = {
  on: {tone: 'success', icon: 'shield-check'},
  fallback: {tone: 'warning', icon: 'shield-half-full'},
  off: {tone: 'error', icon: 'shield-off-outline'},
} as const;

function selectMissingRequirement(state: RootState): 'consent' | 'usage' | 'overlay' | 'both' {
  const {usage, overlay} = state.device.permissions;
  if (!selectHasConsent(state)) {
    return 'consent';
  }
  if (!usage && !overlay) {
    return 'both';
  }
  return usage ? 'overlay' : 'usage';
}

export function GuardStatusBanner(): ReactElement {
  const {t} = useTranslation();
  const status = useAppSelector(selectGuardStatus);
  const missing = useAppSelector(selectMissingRequirement);
  const enableService = useEnableService();
  return (
    <Callout
      {...APPEARANCE[status]}
      title={t(`home.status.${status}.title`)}
      text={status === 'off' ? t(`home.missing.${missing}`) : t(`home.status.${status}.body`)}>
      {status !== 'on' && (
        <ActionButton
          label={t(missing === 'consent' ? 'home.enableGuard' : 'home.enableService')}
          onPress={enableService}
        />
      )}
    </Callout>
  );
}
