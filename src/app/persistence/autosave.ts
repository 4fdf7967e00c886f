import type {Middleware} from '@reduxjs/toolkit';
import {timeCharged} from '../../entities/DailyUsage';
import {logError} from '../../entities/DiagnosticLog';
import {storageStatusChanged} from '../../entities/StorageStatus';
import {SECOND_MS} from '../../shared/lib/time';
import type {KeyValueStorage} from '../../shared/native/keyValueStorage';
import {stateLoaded} from './loadState';
import {StateWriter} from './stateWriter';
import {SLICE_NAMES} from './storedFormat';

const WRITE_RETRY_MS = 5 * SECOND_MS;

interface Autosave {
  /** Records what each action changed. */
  middleware: Middleware<object, RootState>;
  /** Writes those changes. As a guard task it never runs before loading ends. */
  task: GuardTask;
}

export function createAutosave(storage: KeyValueStorage): Autosave {
  const writer = new StateWriter(storage);
  let isWriting = false;

  const flushWrites: AppThunk<Promise<void>> = async (dispatch, getState) => {
    isWriting = true;
    try {
      while (writer.hasPendingWrite()) {
        await writer.writePending(getState());
        if (getState().storageStatus.writeFailed) {
          dispatch(storageStatusChanged({writeFailed: false}));
        }
      }
    } catch (error) {
      dispatch(storageStatusChanged({writeFailed: true}));
      dispatch(logError('writeFailed', error));
    } finally {
      isWriting = false;
    }
  };

  return {
    middleware:
      ({getState}) =>
      next =>
      action => {
        const before = getState();
        const result = next(action);
        const after = getState();
        if (stateLoaded.match(action)) {
          writer.recordLoad(action.payload);
        } else if (timeCharged.match(action)) {
          writer.recordCharge(action.payload);
        } else if (SLICE_NAMES.some(name => before[name] !== after[name])) {
          writer.recordChange();
        }
        return result;
      },
    task: () => (dispatch, getState) => {
      if (!isWriting && writer.hasPendingWrite()) {
        dispatch(flushWrites);
      }
      return getState().storageStatus.writeFailed ? WRITE_RETRY_MS : Infinity;
    },
  };
}
