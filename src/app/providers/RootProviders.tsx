import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement, ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider, type ProviderProps} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {i18n} from '../../shared/config/i18n';
import {ServicesContext} from '../../shared/store/hooks';
import {DialogHost, type IconName, InputLockProvider, type SeyagTheme} from '../../shared/ui';
import type {Runtime} from '../createRuntime';

const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({name, color, size}) => (
    <MaterialDesignIcons name={name as IconName} color={color} size={size} />
  ),
};

interface RootProvidersProps {
  runtime: Runtime;
  theme: SeyagTheme;
  children: ReactNode;
}

export function RootProviders({runtime, theme, children}: RootProvidersProps): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <GestureHandlerRootView>
        <Provider store={runtime.store}>
          <ServicesContext value={runtime.services}>
            <I18nextProvider i18n={i18n}>
              <InputLockProvider>
                <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                  <DialogHost>{children}</DialogHost>
                </PaperProvider>
              </InputLockProvider>
            </I18nextProvider>
          </ServicesContext>
        </Provider>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}
