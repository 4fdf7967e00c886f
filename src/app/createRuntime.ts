import {configureStore, type Store} from '@reduxjs/toolkit';
import {timeCharged} from '../entities/DailyUsage';
import {logError} from '../entities/DiagnosticLog';
import {type BankAssetReader, QuestionBank} from '../entities/QuestionBank';
import {storageStatusChanged} from '../entities/StorageStatus';
import {
  createEnforcementTask,
  createFallbackServiceTask,
  createNativeConfigTask,
} from '../features/Guarding';
import {discardRefusedChange} from '../features/Loosening';
import {createShemaTask} from '../features/ShemaReminder';
import type {KeyValueStorage} from '../shared/native/keyValueStorage';
import {connectBridge} from './connectBridge';
import {createAutosave} from './persistence/autosave';
import {type LoadedState, loadState, stateLoaded} from './persistence/loadState';
import {NewerFormatError} from './persistence/storedFormat';
import {createGuardMiddleware} from './store/guardMiddleware';
import {rootReducer} from './store/rootReducer';

export interface AppDependencies extends Omit<AppServices, 'bank'> {
  storage: KeyValueStorage;
  readBankAsset: BankAssetReader;
}

/** Everything that works with no screen mounted: the store, the guard and persistence. */
export interface Runtime {
  store: Store<RootState> & {dispatch: AppDispatch};
  services: AppServices;
  /** Loads the stored state and starts the guard. Call it again only to retry a failed load. */
  start: () => Promise<void>;
}

function resumeGuard(loaded: LoadedState): AppThunk {
  return dispatch => {
    dispatch(stateLoaded(loaded));
    if (loaded.journal) {
      dispatch(timeCharged(loaded.journal));
    }
    Object.keys(loaded.damagedEntries).forEach(key => dispatch(logError('dataDamaged', key)));
    dispatch(connectBridge());
    dispatch(storageStatusChanged({phase: 'ready'}));
  };
}

export function createRuntime({storage, readBankAsset, ...platform}: AppDependencies): Runtime {
  // A chapter can load during a React render, where dispatching is not allowed.
  const bank = new QuestionBank(readBankAsset, detail =>
    queueMicrotask(() => store.dispatch(logError('invalidQuestion', detail))),
  );
  const services: AppServices = {...platform, bank};
  const autosave = createAutosave(storage);
  const guardMiddleware = createGuardMiddleware([
    createNativeConfigTask(),
    createEnforcementTask(),
    discardRefusedChange,
    createShemaTask(),
    createFallbackServiceTask(),
    autosave.task,
  ]);
  const store: Runtime['store'] = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(guardMiddleware)
        .concat(autosave.middleware),
  });

  async function start(): Promise<void> {
    store.dispatch(storageStatusChanged({phase: 'loading'}));
    try {
      const loaded = await loadState(storage).catch(() => loadState(storage));
      store.dispatch(resumeGuard(loaded));
    } catch (error) {
      // Without `ready()`, the native cover stays over the guarded apps.
      store.dispatch(
        storageStatusChanged({
          phase: error instanceof NewerFormatError ? 'newerFormat' : 'unreadable',
        }),
      );
      return;
    }
    services.bridge.ready();
  }

  return {store, services, start};
}
