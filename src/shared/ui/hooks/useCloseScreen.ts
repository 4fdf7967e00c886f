import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Goes back once `shouldClose` holds and no other screen is on top. */
export function useCloseScreen(shouldClose: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldClose && isFocused) {
      navigation.goBack();
    }
  }, [shouldClose, isFocused, navigation]);
}
