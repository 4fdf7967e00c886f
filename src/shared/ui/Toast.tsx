import {createContext, type ReactElement, type ReactNode, useContext, useState} from 'react';
import {Snackbar} from 'react-native-paper';
import {Column} from './Stack';

const TOAST_DURATION_MS = 2500;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast>(() => {});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

/** Shows a brief message, which outlives the screen that sent it and ends at the next touch. */
export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [message, setMessage] = useState<string | null>(null);
  // Returning false leaves the touch to its target.
  const dismissToast = (): false => {
    setMessage(null);
    return false;
  };
  return (
    <ToastContext value={setMessage}>
      <Column fill onStartShouldSetResponderCapture={dismissToast}>
        {children}
        {message !== null && (
          <Snackbar key={message} visible duration={TOAST_DURATION_MS} onDismiss={dismissToast}>
            {message}
          </Snackbar>
        )}
      </Column>
    </ToastContext>
  );
}
