import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {type ReactElement, type Ref, useEffect} from 'react';
import {AppState, useColorScheme} from 'react-native';
import {refreshAppList, refreshPermissions} from '../entities/Device';
import {GuardStack} from '../navigation/GuardStack';
import {THEMES, ToastProvider} from '../shared/ui';
import type {Runtime} from './createRuntime';
import {RenderErrorBoundary} from './providers/RenderErrorBoundary';
import {RootProviders} from './providers/RootProviders';
import {StorageGate} from './providers/StorageGate';

interface MainViewProps {
  runtime: Runtime;
  navigationRef: Ref<NavigationContainerRef<RouteParams>>;
}

/** Permissions and installed apps can change while the user is in system settings. */
function useDeviceRefresh({store}: Runtime): void {
  useEffect(() => {
    const refreshDevice = (): void => {
      store.dispatch(refreshPermissions());
      store.dispatch(refreshAppList());
    };
    refreshDevice();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        refreshDevice();
      }
    });
    return () => subscription.remove();
  }, [store]);
}

export function MainView({runtime, navigationRef}: MainViewProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const navigationTheme = {
    ...DefaultTheme,
    dark: theme.dark,
    colors: {...DefaultTheme.colors, background: theme.tokens.background},
  };
  useDeviceRefresh(runtime);
  return (
    <RootProviders runtime={runtime} theme={theme}>
      <RenderErrorBoundary runtime={runtime}>
        <StorageGate onRetry={runtime.start}>
          <ToastProvider>
            <NavigationContainer
              ref={navigationRef}
              direction="rtl"
              theme={navigationTheme}
              documentTitle={{enabled: false}}>
              <GuardStack />
            </NavigationContainer>
          </ToastProvider>
        </StorageGate>
      </RenderErrorBoundary>
    </RootProviders>
  );
}
