import {useDeferredValue} from 'react';

/** Returns the first `visibleCount` of `rows` for a screen's first paint, and then all of them. */
export function useDeferredRows<Row>(rows: readonly Row[], visibleCount: number): readonly Row[] {
  const hasPainted = useDeferredValue(true, false);
  return hasPainted ? rows : rows.slice(0, visibleCount);
}
