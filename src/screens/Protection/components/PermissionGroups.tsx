import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectHasConsent} from '../../../entities/Settings';
import {useEnableService} from '../../../features/Consent/ui';
import {useAppSelector, useServices} from '../../../shared/store/hooks';
import {ListRow, RowGroup, StatusTag} from '../../../shared/ui';

const FALLBACK_PERMISSIONS = [
  {key: 'usage', icon: 'chart-timeline-variant'},
  {key: 'overlay', icon: 'layers-outline'},
  {key: 'notifications', icon: 'bell-outline'},
  {key: 'battery', icon: 'battery-heart-variant'},
] as const;

function PermissionTag({granted}: {granted: boolean}): ReactElement {
  const {t} = useTranslation();
  return granted ? (
    <StatusTag tone="success" icon="check" label={t('protection.granted')} />
  ) : (
    <StatusTag tone="warning" icon="open-in-new" label={t('protection.missing')} />
  );
}

/** Each row shows a live state, and opens the system page that changes it. */
export function PermissionGroups(): ReactElement {
  const {t} = useTranslation();
  const {bridge} = useServices();
  const permissions = useAppSelector(state => state.device.permissions);
  const hasConsent = useAppSelector(selectHasConsent);
  const enableService = useEnableService();
  const serviceTag =
    permissions.service && !hasConsent ? (
      <StatusTag tone="error" icon="alert-outline" label={t('protection.consentNeeded')} />
    ) : (
      <PermissionTag granted={permissions.service} />
    );
  return (
    <>
      <RowGroup title={t('protection.serviceGroup')}>
        <ListRow
          icon="shield-check-outline"
          {...t('protection.permissions.service', {returnObjects: true})}
          status={serviceTag}
          onPress={enableService}
        />
      </RowGroup>
      <RowGroup title={t('protection.fallbackGroup')}>
        {FALLBACK_PERMISSIONS.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            {...t(`protection.permissions.${key}`, {returnObjects: true})}
            status={<PermissionTag granted={permissions[key]} />}
            onPress={() => bridge.openSettings(key)}
          />
        ))}
      </RowGroup>
    </>
  );
}
