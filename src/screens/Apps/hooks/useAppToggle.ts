import {useCallback, useRef, useState} from 'react';
import {appRemoved} from '../../../entities/GuardedApp';
import {addGuardedApp, type Addition, undoAddition} from '../../../features/Loosening';
import {useSubmitChange} from '../../../features/Loosening/ui';
import type {LaunchableApp} from '../../../shared/native/guardBridge';
import {useAppDispatch} from '../../../shared/store/hooks';
import {useLockInput} from '../../../shared/ui';

interface AppToggle {
  /** The app whose undo is on offer. */
  lastAddedApp: LaunchableApp | null;
  setGuarded: (app: LaunchableApp, guarded: boolean) => void;
  dismissUndo: () => void;
}

export function useAppToggle(): AppToggle {
  const dispatch = useAppDispatch();
  const submitChange = useSubmitChange();
  const lockInput = useLockInput();
  const additionsByPackage = useRef(new Map<string, Addition>());
  const [lastAddedApp, setLastAddedApp] = useState<LaunchableApp | null>(null);

  const setGuarded = useCallback(
    (app: LaunchableApp, guarded: boolean): void => {
      const {packageName} = app;
      setLastAddedApp(guarded ? app : null);
      if (guarded) {
        additionsByPackage.current.set(packageName, dispatch(addGuardedApp(app)));
        return;
      }
      // Closing the snackbar reveals another app's row under the finger.
      lockInput();
      const addition = additionsByPackage.current.get(packageName);
      if (!addition || !dispatch(undoAddition(addition))) {
        submitChange([appRemoved({packageName})]);
      }
    },
    [dispatch, lockInput, submitChange],
  );
  return {lastAddedApp, setGuarded, dismissUndo: () => setLastAddedApp(null)};
}
