import {isCallPackage, selectGuardStatus} from '../../../entities/Device';
import {i18n} from '../../../shared/config/i18n';
import {getRemainingMs, MINUTE_MS} from '../../../shared/lib/time';
import type {ClockReading} from '../../../shared/native/guardBridge';

/** Shows the verse at the set interval. A reminder that cannot show is delayed, never stacked. */
export function createShemaTask(): GuardTask {
  let intervalStartedAt: ClockReading | undefined;

  return now =>
    (_dispatch, getState, {bridge}) => {
      const state = getState();
      if (!state.settings.shemaEnabled || selectGuardStatus(state) === 'off') {
        intervalStartedAt = undefined;
        return Infinity;
      }
      intervalStartedAt ??= now;
      const {packageName} = state.device.foreground;
      if (packageName === null) {
        // The screen is off or locked; unlocking runs this task again.
        return Infinity;
      }
      const intervalMs = state.settings.shemaIntervalMin * MINUTE_MS;
      const remainingMs = getRemainingMs(intervalStartedAt, intervalMs, now);
      if (remainingMs > 0) {
        return remainingMs;
      }
      if (isCallPackage(packageName, state.device.systemPackages) || bridge.isCallActive()) {
        return MINUTE_MS;
      }
      intervalStartedAt = now;
      // The wall already shows the verse.
      if (!state.wall.current) {
        bridge.showShema(i18n.t('shema.verse'), i18n.t('shema.caption'));
      }
      return intervalMs;
    };
}
