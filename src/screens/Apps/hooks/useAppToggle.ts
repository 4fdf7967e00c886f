import {useCallback, useState} from 'react';
import {appRemoved} from '../../../entities/GuardedApp';
import {addGuardedApp, type Addition, undoAddition} from '../../../features/Loosening';
import {useSubmitChange} from '../../../features/Loosening/ui';
import type {LaunchableApp} from '../../../shared/native/guardBridge';
import {useAppDispatch} from '../../../shared/store/hooks';

interface AppToggle {
  /** The addition that can still be undone. */
  lastAddition: Addition | null;
  setGuarded: (app: LaunchableApp, guarded: boolean) => void;
  dismissUndo: () => void;
}

export function useAppToggle(): AppToggle {
  const dispatch = useAppDispatch();
  const submitChange = useSubmitChange();
  const [lastAddition, setLastAddition] = useState<Addition | null>(null);

  const setGuarded = useCallback(
    (app: LaunchableApp, guarded: boolean): void => {
      if (guarded) {
        setLastAddition(dispatch(addGuardedApp(app)));
        return;
      }
      setLastAddition(null);
      const wasUndone =
        lastAddition?.app.packageName === app.packageName && dispatch(undoAddition(lastAddition));
      if (!wasUndone) {
        submitChange([appRemoved({packageName: app.packageName})]);
      }
    },
    [dispatch, lastAddition, submitChange],
  );
  return {lastAddition, setGuarded, dismissUndo: () => setLastAddition(null)};
}
