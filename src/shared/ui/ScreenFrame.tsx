import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useTransitionInputLock} from './InputLock';
import {CONTENT_COLUMN, defineStyles} from './theme';

/** Keeps its children clear of the system bars and the keyboard. */
export function ScreenFrame({children}: {children?: ReactNode}): ReactElement {
  const styles = useSheet();
  useTransitionInputLock();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <SafeAreaView style={styles.column}>{children}</SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useSheet = defineStyles(colors => ({
  frame: {flex: 1, backgroundColor: colors.background},
  column: {...CONTENT_COLUMN, flex: 1},
}));
