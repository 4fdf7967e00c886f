import {formatDuration} from '../../../shared/lib/formatDuration';
import {getMsUntilMidnight, MINUTE_MS} from '../../../shared/lib/time';
import {useClockValue} from '../../../shared/ui';

export function useTimeUntilReset(): string {
  return formatDuration(
    useClockValue((now, zone) => Math.ceil(getMsUntilMidnight(now.wallMs, zone) / MINUTE_MS)),
  );
}
