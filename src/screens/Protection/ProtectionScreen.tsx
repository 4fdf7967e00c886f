import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {consentWithdrawn, selectHasConsent} from '../../entities/Settings';
import {DestructiveEditRow} from '../../features/Loosening/ui';
import {useAppSelector} from '../../shared/store/hooks';
import {AfterFirstPaint, ListRow, RowGroup, ScrollBody, StackScreen} from '../../shared/ui';
import {HelpRow} from './components/HelpRow';
import {PermissionGroups} from './components/PermissionGroups';
import {UninstallProtectionCard} from './components/UninstallProtectionCard';

export function ProtectionScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasConsent = useAppSelector(selectHasConsent);
  const withdrawal = t('protection.withdraw', {returnObjects: true});
  return (
    <StackScreen title={t('protection.title')}>
      <ScrollBody>
        <UninstallProtectionCard />
        <PermissionGroups />
        <AfterFirstPaint>
          <RowGroup title={t('protection.helpGroup')}>
            <HelpRow topic="restricted" />
            <HelpRow topic="battery" />
          </RowGroup>
          <RowGroup title={t('protection.privacyGroup')}>
            <ListRow
              icon="eye-outline"
              title={t('disclosure.rereadTitle')}
              caption={t('protection.disclosureCaption')}
              onPress={() => navigation.navigate('Disclosure', {readOnly: true})}
            />
            <ListRow
              icon="information-outline"
              title={t('about.title')}
              caption={t('about.rowCaption')}
              onPress={() => navigation.navigate('About')}
            />
            {hasConsent && (
              <DestructiveEditRow
                icon="shield-off-outline"
                title={withdrawal.action}
                edit={consentWithdrawn()}
                confirmation={withdrawal}
              />
            )}
          </RowGroup>
        </AfterFirstPaint>
      </ScrollBody>
    </StackScreen>
  );
}
