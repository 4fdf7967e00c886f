import type {ReactElement} from 'react';
import {useAppSelector} from '../../shared/store/hooks';
import {ScreenFrame, useCloseScreen} from '../../shared/ui';
import {AppForm} from './components/AppForm';

export function GuardedAppDetailScreen({route}: ScreenProps<'GuardedAppDetail'>): ReactElement {
  const app = useAppSelector(state => state.guardedApps[route.params.packageName]);
  useCloseScreen(!app?.installed);
  return app?.installed ? <AppForm app={app} /> : <ScreenFrame />;
}
