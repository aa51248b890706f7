import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext } from './src/hooks/useServices';
import { i18n } from './src/i18n';
import { AppRoot } from './src/navigation/AppRoot';
import { getStore } from './src/store/createStore';
import { launchApp } from './src/store/session/launchApp';
import type { Services } from './src/types/services';

export function App({ services }: { services: Services }): ReactElement {
  const store = getStore(services);

  useEffect(() => {
    void store.dispatch(launchApp());
  }, [store]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppRoot />
            </SafeAreaProvider>
          </I18nextProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
