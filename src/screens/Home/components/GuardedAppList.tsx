import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectInstalledGuardedApps} from '../../../entities/GuardedApp';
import {getMinuteOfWeek} from '../../../shared/lib/time';
import {useAppSelector} from '../../../shared/store/hooks';
import {ActionButton, Card, EmptyState, ListRow, RowGroup, useClockValue} from '../../../shared/ui';
import {GuardedAppRow} from './GuardedAppRow';

const COLLAPSED_ROW_COUNT = 6;

export function GuardedAppList(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const apps = useAppSelector(selectInstalledGuardedApps);
  const minuteOfWeek = useClockValue((now, zone) => getMinuteOfWeek(now.wallMs, zone));
  const [isExpanded, setExpanded] = useState(false);
  const visibleApps = isExpanded ? apps : apps.slice(0, COLLAPSED_ROW_COUNT);
  const openPicker = (): void => navigation.navigate('Apps');

  if (apps.length === 0) {
    return (
      <Card>
        <EmptyState icon="cellphone-lock" title={t('home.empty.title')} body={t('home.empty.body')}>
          <ActionButton label={t('home.empty.action')} onPress={openPicker} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <RowGroup title={t('home.guardedApps')}>
      {visibleApps.map(app => (
        <GuardedAppRow key={app.packageName} app={app} minuteOfWeek={minuteOfWeek} />
      ))}
      {visibleApps.length < apps.length && (
        <ActionButton
          kind="ghost"
          icon="chevron-down"
          label={t('home.showAll', {count: apps.length})}
          onPress={() => setExpanded(true)}
        />
      )}
      <ListRow icon="plus" title={t('home.addApps')} onPress={openPicker} />
    </RowGroup>
  );
}
