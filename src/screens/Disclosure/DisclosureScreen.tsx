import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {consentDeclined} from '../../entities/Settings';
import {acceptDisclosure} from '../../features/Consent';
import {useAppDispatch} from '../../shared/store/hooks';
import {
  ActionButton,
  AppText,
  BrandHeading,
  Column,
  Row,
  ScreenFooter,
  ScreenFrame,
  ScrollBody,
  StackScreen,
} from '../../shared/ui';
import {DisclosurePoints} from './components/DisclosurePoints';

export function DisclosureScreen({route}: ScreenProps<'Disclosure'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openHome = (): void => navigation.reset({routes: [{name: 'Home'}]});
  const handleAgree = (): void => {
    dispatch(acceptDisclosure());
    openHome();
  };
  const handleDecline = (): void => {
    dispatch(consentDeclined());
    openHome();
  };

  if (route.params?.readOnly) {
    return (
      <StackScreen title={t('disclosure.rereadTitle')}>
        <ScrollBody>
          <DisclosurePoints />
        </ScrollBody>
      </StackScreen>
    );
  }
  return (
    <ScreenFrame>
      <ScrollBody>
        <BrandHeading title={t('disclosure.title')} subtitle={t('disclosure.subtitle')} />
        <DisclosurePoints />
      </ScrollBody>
      <ScreenFooter>
        <AppText variant="caption" color="textSecondary" centered limitScale>
          {t('disclosure.nextStep')}
        </AppText>
        <Row>
          <Column fill>
            <ActionButton label={t('disclosure.agree')} onPress={handleAgree} />
          </Column>
          <Column fill>
            <ActionButton label={t('disclosure.decline')} onPress={handleDecline} />
          </Column>
        </Row>
      </ScreenFooter>
    </ScreenFrame>
  );
}
