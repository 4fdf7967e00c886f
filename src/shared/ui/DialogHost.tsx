import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import {Column} from './Stack';

const DialogCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Hides the screen from TalkBack while a dialog is open; Paper's Modal does so only on iOS. */
export function DialogHost({children}: {children: ReactNode}): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <DialogCountContext value={setOpenCount}>
      <Column
        fill
        collapsable={false}
        importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}>
        {children}
      </Column>
    </DialogCountContext>
  );
}

export function useRegisterDialog(): void {
  const setOpenCount = useContext(DialogCountContext);
  useEffect(() => {
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, [setOpenCount]);
}
