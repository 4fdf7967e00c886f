import fc from 'fast-check';
import {budgetEdited} from '../../../src/entities/Budget';
import {appAdded, appEdited, appRemoved} from '../../../src/entities/GuardedApp';
import type {RuleEdit} from '../../../src/entities/PendingChange';
import {getCooldownRemainingMs} from '../../../src/entities/Quiz';
import {scheduleDeleted, scheduleLinkSet, scheduleSaved} from '../../../src/entities/Schedule';
import {protectionSet, shemaIntervalSet} from '../../../src/entities/Settings';
import {getWallQuizTarget} from '../../../src/entities/Wall';
import {MINUTE_MS} from '../../../src/shared/lib/time';
import {AppDriver, createTestApp} from '../../standIns/AppDriver';
import {DIALER_PACKAGE, LAUNCHER_PACKAGE} from '../../standIns/phoneState';

export const PACKAGE_NAMES = ['x', 'y', 'z'];

/** One thing that the user or the device does. */
export type Command =
  | {type: 'edit'; edits: RuleEdit[]}
  | {type: 'open'; packageName: string; adjacentPackages: string[]}
  | {type: 'unlock' | 'install' | 'uninstall'; packageName: string}
  | {type: 'wait'; durationMs: number}
  | {type: 'setScreen' | 'setService'; isOn: boolean}
  | {type: 'passQuiz' | 'failQuiz' | 'openAppInfo' | 'kill' | 'reboot'};

const packageName = fc.constantFrom(...PACKAGE_NAMES);
const minutesPerPass = fc.constantFrom(1, 2, 5, 6, 120);
const scheduleId = fc.constantFrom('a', 'b', 'c');
// Few values, so that windows often touch, nest and differ by one minute.
const timeOfDay = fc.constantFrom('00:00', '00:01', '09:00', '09:01', '17:00', '23:59');

const appAddition = fc
  .record({packageName, minutesPerPass})
  .map(app => appAdded({...app, label: app.packageName, addedAt: 0}));

const scheduleEdit = fc
  .record({
    id: scheduleId,
    days: fc.constantFrom<number[]>([0], [6], [0, 6], [0, 1, 2, 3, 4], [0, 1, 2, 3, 4, 5, 6]),
    start: timeOfDay,
    end: timeOfDay,
    packageNames: fc.subarray(PACKAGE_NAMES, {minLength: 1}),
  })
  .filter(({start, end}) => start !== end || start === '00:00')
  .map(scheduleSaved);

/** Every edit but the withdrawal of consent, which ends guarding by design. */
const ruleEdit: fc.Arbitrary<RuleEdit> = fc.oneof(
  appAddition,
  fc.record({packageName, minutesPerPass}).map(appEdited),
  fc.record({packageName, enabled: fc.boolean()}).map(appEdited),
  fc.record({packageName}).map(appRemoved),
  {arbitrary: scheduleEdit, weight: 3},
  fc.record({id: scheduleId}).map(scheduleDeleted),
  fc.record({id: scheduleId, packageName, linked: fc.boolean()}).map(scheduleLinkSet),
  fc
    .record({enabled: fc.boolean(), capMinutes: fc.constantFrom(5, 6, 10, 600)}, {requiredKeys: []})
    .map(budgetEdited),
  fc.boolean().map(protectionSet),
  fc.constantFrom(15, 240).map(shemaIntervalSet),
);

export const initialEdits: fc.Arbitrary<RuleEdit[]> = fc
  .tuple(fc.array(appAddition, {minLength: 2, maxLength: 4}), fc.array(ruleEdit, {maxLength: 8}))
  .map(groups => groups.flat());

export const editCommand: fc.Arbitrary<Command> = fc.record({
  type: fc.constant('edit'),
  edits: fc.array(ruleEdit, {minLength: 1, maxLength: 4}),
});

export const waitCommand: fc.Arbitrary<Command> = fc.record({
  type: fc.constant('wait'),
  durationMs: fc.integer({min: 1, max: 4 * MINUTE_MS}),
});

export const deviceCommand: fc.Arbitrary<Command> = fc.oneof(
  {
    arbitrary: fc.record({
      type: fc.constant('open'),
      packageName: fc.constantFrom(...PACKAGE_NAMES, LAUNCHER_PACKAGE, DIALER_PACKAGE),
      adjacentPackages: fc.subarray(PACKAGE_NAMES, {maxLength: 1}),
    }),
    weight: 3,
  },
  fc.record({type: fc.constantFrom('setScreen', 'setService'), isOn: fc.boolean()}),
  fc.record({type: fc.constantFrom('install', 'uninstall'), packageName}),
  fc.record({type: fc.constant('openAppInfo')}),
);

export const restartCommand: fc.Arbitrary<Command> = fc.record({
  type: fc.constantFrom('kill', 'reboot'),
});
export const unlockCommand: fc.Arbitrary<Command> = fc.record({
  type: fc.constant('unlock'),
  packageName,
});
export const passCommand = fc.constant<Command>({type: 'passQuiz'});
export const failCommand = fc.constant<Command>({type: 'failQuiz'});

/** Applies `edits` directly, as rules that the user earned earlier. */
export async function createDriverWithRules(edits: RuleEdit[], start?: string): Promise<AppDriver> {
  const driver = await AppDriver.create({start});
  edits.forEach(edit => driver.dispatch(edit));
  return driver;
}

function isQuestionOnScreen({state, phone}: AppDriver): boolean {
  const isQuizOpen = state.pendingChange !== null || getWallQuizTarget(phone.bridge.wall) !== null;
  return isQuizOpen && getCooldownRemainingMs(state.cooldown, phone.clock.readClock()) === 0;
}

/** A quiz command does nothing when no question is on screen. */
export async function runCommand(driver: AppDriver, command: Command): Promise<void> {
  const {phone} = driver;
  switch (command.type) {
    case 'edit':
      driver.requestEdits(...command.edits);
      return;
    case 'open':
      return phone.openApp(command.packageName, command.adjacentPackages);
    case 'unlock':
      phone.openApp(command.packageName);
      phone.setScreenOn(true);
      return runCommand(driver, {type: 'passQuiz'});
    case 'install':
      return phone.installApp(createTestApp(command.packageName));
    case 'uninstall':
      return phone.uninstallApp(command.packageName);
    case 'wait':
      return phone.advanceTime(command.durationMs);
    case 'setScreen':
      return phone.setScreenOn(command.isOn);
    case 'setService':
      return phone.setPermission('service', command.isOn);
    case 'passQuiz':
      return isQuestionOnScreen(driver) ? driver.passQuiz() : undefined;
    case 'failQuiz':
      return isQuestionOnScreen(driver) ? driver.answerQuestion(false) : undefined;
    case 'openAppInfo':
      return phone.openSettingsPage('appInfo');
    case 'kill':
      return driver.restartProcess();
    case 'reboot':
      phone.reboot();
      return driver.restartProcess();
  }
}
