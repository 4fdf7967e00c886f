import {createContext, type ReactElement, type ReactNode, useContext, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';

const TOAST_DURATION_MS = 2500;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast>(() => {});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

/** Shows brief messages that outlive the screen that sent them. They take no touches. */
export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [message, setMessage] = useState<string | null>(null);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <Snackbar
          key={message}
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={() => setMessage(null)}
          style={styles.toast}>
          {message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({toast: {pointerEvents: 'none'}});
