import {selectGuardStatus} from '../../src/entities/Device';
import {getGrantRemainingMs} from '../../src/entities/Grant';
import {selectInstalledGuardedApps} from '../../src/entities/GuardedApp';
import {getCooldownRemainingMs} from '../../src/entities/Quiz';
import {SECOND_MS} from '../../src/shared/lib/time';
import type {AppDriver} from '../standIns/AppDriver';
import type {Expectation} from './scenarioSchema';

function observeApp(driver: AppDriver, expected: Expectation): Record<keyof Expectation, unknown> {
  // The wall is read first: it must be up on the guard's own schedule. The extra wake-up then
  // brings the counters, which are charged in batches, up to this instant.
  const {wall} = driver.phone.bridge;
  driver.phone.bridge.wakeUp.emit();

  const {state} = driver;
  const cooldownMs = getCooldownRemainingMs(state.cooldown, driver.phone.clock.readClock());
  const quizWall = cooldownMs > 0 ? 'cooldown' : 'quiz';
  const mapApps = (apps: object | undefined, getValue: (app: string) => unknown): object =>
    Object.fromEntries(Object.keys(apps ?? {}).map(app => [app, getValue(app)]));
  return {
    wall: wall ? {budget: 'budget', unlock: quizWall, uninstall: quizWall}[wall.reason] : 'none',
    grant: mapApps(expected.grant, app => getGrantRemainingMs(state.grants, app) / SECOND_MS),
    minutes: mapApps(expected.minutes, app => state.guardedApps[app]?.minutesPerPass),
    used: state.budget.usedMsToday / SECOND_MS,
    cooldown: cooldownMs / SECOND_MS,
    cap: state.budget.enabled ? state.budget.capMinutes : null,
    status: selectGuardStatus(state),
    pending: state.pendingChange !== null,
    protection: state.settings.uninstallProtection,
    guarded: selectInstalledGuardedApps(state)
      .map(({packageName}) => packageName)
      .sort(),
  };
}

function matchesExpected(actual: unknown, expected: unknown): boolean {
  if (expected === null || typeof expected !== 'object' || Array.isArray(expected)) {
    return JSON.stringify(actual) === JSON.stringify(expected);
  }
  if ('min' in expected || 'max' in expected) {
    const {min = -Infinity, max = Infinity} = expected as {min?: number; max?: number};
    return typeof actual === 'number' && actual >= min && actual <= max;
  }
  return Object.entries(expected).every(([key, value]) =>
    matchesExpected((actual as Record<string, unknown>)[key], value),
  );
}

/** Returns one message for each key of `expected` that does not hold. */
export function checkExpectation(driver: AppDriver, expected: Expectation): string[] {
  const actual = observeApp(driver, expected);
  return (Object.keys(expected) as Array<keyof Expectation>)
    .filter(key => !matchesExpected(actual[key], expected[key]))
    .map(
      key =>
        `${key}: expected ${JSON.stringify(expected[key])}, actual ${JSON.stringify(actual[key])}`,
    );
}
