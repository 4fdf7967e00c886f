import {expect, it} from '@jest/globals';
import fc from 'fast-check';
import {getCooldownRemainingMs} from '../../../src/entities/Quiz';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../../src/shared/lib/time';
import type {AppDriver} from '../../standIns/AppDriver';
import {flushMicrotasks} from '../../standIns/flushMicrotasks';
import {createGuardingDriver} from '../support/drivers';
import {
  type Command,
  deviceCommand,
  editCommand,
  failCommand,
  PACKAGE_NAMES,
  passCommand,
  runCommand,
  unlockCommand,
} from './commands';

const KILL_COUNT = 1000;
const MAX_LOST_MS = 5 * SECOND_MS;
const MAX_WRITE_DURATION_MS = SECOND_MS;
/** 32 sessions a day for a month. Each starts well clear of midnight, which resets the counts. */
const SESSION_INTERVAL_MS = 45 * MINUTE_MS;
const START_TIME = '2027-01-10T00:10:00';

const userCommand = fc.oneof(
  {arbitrary: unlockCommand, weight: 4},
  {arbitrary: editCommand, weight: 3},
  {arbitrary: failCommand, weight: 3},
  deviceCommand,
  passCommand,
);

const sessionArbitrary = fc.record({
  commands: fc.array(userCommand, {minLength: 1, maxLength: 4}),
  useMs: fc.oneof(fc.constant(0), {arbitrary: fc.nat(40 * SECOND_MS), weight: 4}),
  /** From here until the kill, no write commits. */
  unsavedMs: fc.nat(MAX_WRITE_DURATION_MS),
  unsavedCommand: fc.option(userCommand, {freq: 5}),
  restartType: fc.constantFrom('kill', 'kill', 'kill', 'reboot'),
});

function selectDurableState(state: RootState) {
  const {settings, guardedApps, schedules, attempts, todayAnswers, pastAnswers, pastDays} = state;
  const {enabled, capMinutes} = state.budget;
  const {passCount} = state.today;
  return {
    settings,
    guardedApps,
    schedules,
    attempts,
    todayAnswers,
    pastAnswers,
    pastDays,
    passCount,
    budget: {enabled, capMinutes},
  };
}

/** The budget's use, then each app's use and grant. */
function listCountsMs({budget, grants, today}: RootState): number[] {
  return [
    budget.usedMsToday,
    ...PACKAGE_NAMES.flatMap(name => [
      today.usedMsByPackage[name] ?? 0,
      grants[name]?.remainingMs ?? 0,
    ]),
  ];
}

function getLargestCountErrorMs(expected: RootState, actual: RootState): number {
  const actualMs = listCountsMs(actual);
  return Math.max(
    ...listCountsMs(expected).map((expectedMs, index) =>
      Math.abs(expectedMs - (actualMs[index] ?? 0)),
    ),
  );
}

async function runAndSave(driver: AppDriver, commands: Command[]): Promise<void> {
  for (const command of commands) {
    await runCommand(driver, command);
    await flushMicrotasks();
  }
}

it('1,000 kills in a month lose no saved setting, pass or cooldown, and at most 5 s of counting', async () => {
  const driver = await createGuardingDriver({start: START_TIME});
  const {phone} = driver;
  const startMs = phone.clock.state.wallMs;
  const killCounts = {inCountdown: 0, inCooldown: 0, inChangeWrite: 0};

  for (const [index, session] of fc
    .sample(sessionArbitrary, {seed: 4, numRuns: KILL_COUNT, unbiased: true})
    .entries()) {
    phone.setScreenOn(false);
    await phone.advanceTime(startMs + index * SESSION_INTERVAL_MS - phone.clock.state.wallMs);
    phone.setScreenOn(true);
    await runAndSave(driver, [...session.commands, {type: 'wait', durationMs: session.useMs}]);

    phone.storage.holdWrites = true;
    await phone.advanceTime(session.unsavedMs);
    // Charges up to this instant in memory, which gives the exact counts to compare with.
    phone.bridge.wakeUp.emit();
    const expected = driver.state;
    if (session.unsavedCommand) {
      await runCommand(driver, session.unsavedCommand);
    }
    const unsaved = driver.state;

    const restart = runCommand(driver, {type: session.restartType});
    phone.storage.holdWrites = false;
    await restart;

    const now = phone.clock.readClock();
    const expectedCooldownMs = getCooldownRemainingMs(expected.cooldown, now);
    const lostMs = getLargestCountErrorMs(expected, driver.state);
    expect(selectDurableState(driver.state)).toEqual(selectDurableState(expected));
    expect(getCooldownRemainingMs(driver.state.cooldown, now)).toBe(expectedCooldownMs);
    expect(lostMs).toBeLessThanOrEqual(MAX_LOST_MS);
    expect(driver.state.recovery).toBeNull();

    killCounts.inCountdown += Number(lostMs > 0);
    killCounts.inCooldown += Number(expectedCooldownMs > 0);
    killCounts.inChangeWrite += Number(
      JSON.stringify(selectDurableState(unsaved)) !== JSON.stringify(selectDurableState(expected)),
    );
  }

  // The assertions above would hold trivially if every kill found the guard idle.
  expect(Math.min(...Object.values(killCounts))).toBeGreaterThan(KILL_COUNT / 20);
  expect(phone.clock.state.wallMs - startMs).toBeGreaterThan(30 * DAY_MS);
});
