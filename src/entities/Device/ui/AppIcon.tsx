import type {ReactElement} from 'react';
import {Image} from 'react-native';
import {useAppSelector} from '../../../shared/store/hooks';
import {IconBadge} from '../../../shared/ui';

export function AppIcon({
  packageName,
  size = 40,
}: {
  packageName: string;
  size?: number;
}): ReactElement {
  const uri = useAppSelector(state => state.device.launchableApps[packageName]?.iconUri);
  return uri ? (
    <Image source={{uri}} style={{width: size, height: size}} aria-hidden />
  ) : (
    <IconBadge icon="apps" tone="neutral" size={size} />
  );
}
