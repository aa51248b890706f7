import { configureStore, type Store } from '@reduxjs/toolkit';
import type { Services } from '../types/services';
import { createSystemIntegrationMiddleware } from './alerts/createSystemIntegrationMiddleware';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, Runtime } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const stores = new WeakMap<Services, AppStore>();

function createStore(services: Services): AppStore {
  const runtime: Runtime = { services, session: null, launch: null };
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        // Both checks visit every cached thread on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createSystemIntegrationMiddleware(services)),
  });
}

/**
 * One store per process. It outlives the React root, which Android unmounts with its activity and
 * which a background task does not have.
 */
export function getStore(services: Services): AppStore {
  const store = stores.get(services) ?? createStore(services);
  stores.set(services, store);
  return store;
}
