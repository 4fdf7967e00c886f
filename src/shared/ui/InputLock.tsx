import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';

/** Longer than Android's double-tap timeout of 300 ms. */
const LOCK_DURATION_MS = 350;

const InputLockContext = createContext<() => void>(() => {});

/** Absorbs the second tap of a double tap, which would hit whatever the first one revealed. */
export function InputLockProvider({children}: {children: ReactNode}): ReactElement {
  // 0 is unlocked. Each request changes the value, which restarts the timer.
  const [requestCount, setRequestCount] = useState(0);
  const lockInput = useCallback(() => setRequestCount(count => count + 1), []);
  useEffect(() => {
    if (requestCount > 0) {
      const timer = setTimeout(() => setRequestCount(0), LOCK_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [requestCount]);
  return (
    <InputLockContext value={lockInput}>
      {children}
      {requestCount > 0 && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </InputLockContext>
  );
}

export function useLockInput(): () => void {
  return useContext(InputLockContext);
}

/** Briefly locks input when the calling component mounts, and again when it unmounts. */
export function useTransitionInputLock(): void {
  const lockInput = useLockInput();
  useLayoutEffect(() => {
    lockInput();
    return lockInput;
  }, [lockInput]);
}
