import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {ScreenFrame} from './ScreenFrame';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

interface StackScreenProps extends Omit<ScreenHeaderProps, 'onBack'> {
  children: ReactNode;
}

/** A screen of the navigator, with its title and a back button. */
export function StackScreen({children, ...headerProps}: StackScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <ScreenHeader {...headerProps} onBack={() => navigation.goBack()} />
      {children}
    </ScreenFrame>
  );
}
