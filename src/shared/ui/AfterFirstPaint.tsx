import {type ReactNode, useDeferredValue} from 'react';

/** Mounts `children` in a later, interruptible render. For content at the end of a scroll view. */
export function AfterFirstPaint({children}: {children: ReactNode}): ReactNode {
  const hasPainted = useDeferredValue(true, false);
  return hasPainted ? children : null;
}
