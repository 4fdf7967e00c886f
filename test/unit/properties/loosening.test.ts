import {expect, it} from '@jest/globals';
import fc from 'fast-check';
import type {Schedule} from '../../../src/entities/Schedule';
import {flushMicrotasks} from '../../standIns/flushMicrotasks';
import {
  createDriverWithRules,
  deviceCommand,
  editCommand,
  failCommand,
  initialEdits,
  PACKAGE_NAMES,
  restartCommand,
  runCommand,
  waitCommand,
} from './commands';

// The oracle enumerates every minute of the week, and shares no code with the classifier.

const MINUTES_PER_DAY = 1440;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

function parseMinuteOfDay(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return 60 * hours + minutes;
}

function listWindowMinutes({days, start, end}: Schedule): number[] {
  const startMinute = parseMinuteOfDay(start);
  const difference = parseMinuteOfDay(end) - startMinute;
  const duration = difference > 0 ? difference : difference + MINUTES_PER_DAY;
  const minutes: number[] = [];
  for (const day of days) {
    for (let offset = 0; offset < duration; offset += 1) {
      minutes.push((day * MINUTES_PER_DAY + startMinute + offset) % MINUTES_PER_WEEK);
    }
  }
  return minutes;
}

/** The minutes of use that one pass buys at each minute of the week; Infinity when unguarded. */
function listAllowances({guardedApps, schedules}: RootState, packageName: string): number[] {
  const allowances = new Array<number>(MINUTES_PER_WEEK).fill(Infinity);
  const app = guardedApps[packageName];
  if (!app?.enabled) {
    return allowances;
  }
  const windows = schedules.filter(({packageNames}) => packageNames.includes(packageName));
  if (windows.length === 0) {
    return allowances.fill(app.minutesPerPass);
  }
  for (const window of windows) {
    for (const minute of listWindowMinutes(window)) {
      allowances[minute] = app.minutesPerPass;
    }
  }
  return allowances;
}

function getCapMinutes({budget}: RootState): number {
  return budget.enabled ? budget.capMinutes : Infinity;
}

function findViolations(before: RootState, after: RootState): string[] {
  const violations: string[] = [];
  for (const packageName of PACKAGE_NAMES) {
    const allowancesBefore = listAllowances(before, packageName);
    const freerMinute = listAllowances(after, packageName).findIndex(
      (allowance, minute) => allowance > (allowancesBefore[minute] ?? 0),
    );
    if (freerMinute !== -1) {
      violations.push(`${packageName} is freer at minute ${freerMinute} of the week`);
    }
  }
  if (Object.keys(after.grants).length > 0) {
    violations.push('a grant was issued');
  }
  if (getCapMinutes(after) > getCapMinutes(before)) {
    violations.push('the cap was raised');
  }
  if (before.settings.uninstallProtection && !after.settings.uninstallProtection) {
    violations.push('uninstall protection was turned off');
  }
  return violations;
}

const commandWithoutPass = fc.oneof(
  {arbitrary: editCommand, weight: 8},
  deviceCommand,
  waitCommand,
  failCommand,
  restartCommand,
);

it('with no passed quiz, no edit makes any minute of any app freer', async () => {
  await fc.assert(
    fc.asyncProperty(
      initialEdits,
      fc.array(commandWithoutPass, {maxLength: 30, size: 'max'}),
      async (edits, commands) => {
        const driver = await createDriverWithRules(edits);
        for (const command of commands) {
          await flushMicrotasks();
          const before = driver.state;
          await runCommand(driver, command);
          expect(findViolations(before, driver.state)).toEqual([]);
        }
      },
    ),
    {seed: 1, numRuns: 200},
  );
});
