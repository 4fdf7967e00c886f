import {useSyncExternalStore} from 'react';
import type {TimeZone} from '../../lib/time';
import type {ClockReading} from '../../native/guardBridge';
import {useServices} from '../../store/hooks';

const POLL_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/**
 * Re-renders when `select` returns a new value, so it must round to what the screen shows.
 * For display only: its timer stops when no Activity is resumed.
 */
export function useClockValue<Value extends number | string | boolean>(
  select: (now: ClockReading, zone: TimeZone) => Value,
): Value {
  const {clock} = useServices();
  return useSyncExternalStore(subscribeToTicks, () => select(clock.readClock(), clock));
}
