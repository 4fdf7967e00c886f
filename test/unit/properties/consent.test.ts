import {expect, it, jest} from '@jest/globals';
import fc from 'fast-check';
import {consentWithdrawn, shemaEnabledSet, shemaIntervalSet} from '../../../src/entities/Settings';
import type {AppDriver} from '../../standIns/AppDriver';
import {FakeBridge} from '../../standIns/FakeBridge';
import {flushMicrotasks} from '../../standIns/flushMicrotasks';
import {
  createDriverWithRules,
  deviceCommand,
  editCommand,
  initialEdits,
  passCommand,
  restartCommand,
  runCommand,
  unlockCommand,
  waitCommand,
} from './commands';

const NATIVE_ACTIONS = [
  'showWall',
  'showShema',
  'showNotice',
  'openLauncher',
  'openSettings',
  'startForegroundService',
] as const;

const anyCommand = fc.oneof(
  {arbitrary: waitCommand, weight: 5},
  {arbitrary: deviceCommand, weight: 5},
  unlockCommand,
  editCommand,
  passCommand,
  restartCommand,
);

/** Reports what is on screen, as a native side that ignored the missing consent would. */
function emitObservations({phone}: AppDriver): void {
  const {frontPackage, adjacentPackages} = phone.state;
  phone.bridge.serviceStateChanged.emit({state: 'on'});
  phone.bridge.foregroundChanged.emit({packageName: frontPackage, adjacentPackages});
  phone.bridge.settingsScreenMatched.emit({kind: 'uninstall'});
}

it.each([
  {bridge: 'a correct bridge', emitsWithoutConsent: false},
  {bridge: 'a bridge that still emits events', emitsWithoutConsent: true},
])('nothing acts without consent, with $bridge', async ({emitsWithoutConsent}) => {
  await fc.assert(
    fc
      .asyncProperty(
        initialEdits,
        fc.array(anyCommand, {maxLength: 40, size: 'max'}),
        async (edits, commands) => {
          const driver = await createDriverWithRules([...edits, shemaIntervalSet(15)]);
          driver.dispatch(shemaEnabledSet(true));
          await runCommand(driver, {type: 'unlock', packageName: 'x'});
          driver.dispatch(consentWithdrawn());
          const spies = NATIVE_ACTIONS.map(name =>
            jest.spyOn(FakeBridge.prototype, name).mockName(name),
          );

          for (const command of commands) {
            await flushMicrotasks();
            await runCommand(driver, command);
            if (emitsWithoutConsent) {
              emitObservations(driver);
            }
          }

          spies.forEach(spy => expect(spy).not.toHaveBeenCalled());
          expect(driver.state.today.usedMsByPackage).toEqual({});
          expect(driver.phone.state.nativeConfig).toMatchObject({
            consent: false,
            usagePolling: false,
          });
        },
      )
      .afterEach(() => {
        jest.restoreAllMocks();
      }),
    {seed: 3, numRuns: 50},
  );
});
