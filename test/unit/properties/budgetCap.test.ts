import {expect, it} from '@jest/globals';
import fc from 'fast-check';
import {budgetEdited} from '../../../src/entities/Budget';
import {getDayTotals} from '../../../src/entities/DailyUsage';
import {MINUTE_MS} from '../../../src/shared/lib/time';
import {AppDriver} from '../../standIns/AppDriver';
import {flushMicrotasks} from '../../standIns/flushMicrotasks';
import {
  type Command,
  deviceCommand,
  editCommand,
  failCommand,
  passCommand,
  restartCommand,
  runCommand,
  unlockCommand,
  waitCommand,
} from './commands';

const RUN_COUNT = 60;
const START_TIME = '2027-01-10T23:40:00';
const MS_UNTIL_MIDNIGHT = 20 * MINUTE_MS;

function editsBudget(command: Command): boolean {
  return command.type === 'edit' && command.edits.some(budgetEdited.match);
}

const commandWithFixedCap = fc
  .oneof(
    {arbitrary: waitCommand, weight: 8},
    {arbitrary: unlockCommand, weight: 6},
    {arbitrary: deviceCommand, weight: 3},
    editCommand,
    passCommand,
    failCommand,
    restartCommand,
  )
  .filter(command => !editsBudget(command));

it('charged use never passes the cap in a day, however many quizzes are passed', async () => {
  let spentDayCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.integer({min: 5, max: 9}),
      fc.array(commandWithFixedCap, {maxLength: 60, size: 'max'}),
      async (capMinutes, commands) => {
        const driver = await AppDriver.create({start: START_TIME});
        const clock = driver.phone.clock.state;
        const midnightMs = clock.wallMs + MS_UNTIL_MIDNIGHT;
        driver.guardApp('x', 1);
        driver.guardApp('y', 4);
        driver.guardApp('z', 120);
        driver.requestEdits(budgetEdited({enabled: true, capMinutes}));
        for (const command of commands) {
          await flushMicrotasks();
          await runCommand(driver, command);
        }

        const {pastDays, today} = driver.state;
        const usedMsByDay = [...pastDays, getDayTotals(today)].map(({guardedMs}) => guardedMs);
        expect(usedMsByDay).toHaveLength(clock.wallMs < midnightMs ? 1 : 2);
        expect(Math.max(...usedMsByDay)).toBeLessThanOrEqual(capMinutes * MINUTE_MS);
        spentDayCount += usedMsByDay.filter(usedMs => usedMs === capMinutes * MINUTE_MS).length;
      },
    ),
    {seed: 2, numRuns: RUN_COUNT},
  );
  // The property would hold trivially for sequences that never reach the cap.
  expect(spentDayCount).toBeGreaterThan(RUN_COUNT / 3);
});
