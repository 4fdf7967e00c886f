import {useNavigation} from '@react-navigation/native';
import {selectHasConsent} from '../../../entities/Settings';
import {useAppSelector, useServices} from '../../../shared/store/hooks';

/** Returns a function that opens the service's system page, through the disclosure if needed. */
export function useEnableService(): () => void {
  const navigation = useNavigation();
  const {bridge} = useServices();
  const hasConsent = useAppSelector(selectHasConsent);
  return () =>
    hasConsent ? bridge.openSettings('accessibility') : navigation.navigate('Disclosure');
}
