import {budgetEdited} from '../../src/entities/Budget';
import {appEdited, appRemoved} from '../../src/entities/GuardedApp';
import {scheduleDeleted, scheduleSaved} from '../../src/entities/Schedule';
import {consentWithdrawn, protectionSet} from '../../src/entities/Settings';
import {discardPendingChange} from '../../src/features/Loosening';
import {SECOND_MS} from '../../src/shared/lib/time';
import {AppDriver, createTestApp} from '../standIns/AppDriver';
import {flushMicrotasks} from '../standIns/flushMicrotasks';
import {LAUNCHER_PACKAGE, OWN_PACKAGE} from '../standIns/phoneState';
import {checkExpectation} from './checkExpectation';
import {type Scenario, type Step, stepSchema} from './scenarioSchema';

function performAction(driver: AppDriver, step: Exclude<Step, ['expect', unknown]>): unknown {
  const {phone} = driver;
  switch (step[0]) {
    case 'open':
      return phone.openApp(step[1]);
    case 'wait':
      return phone.advanceTime(Math.round(step[1] * SECOND_MS));
    case 'screen':
      return phone.setScreenOn(step[1] === 'on');
    case 'answer':
      return driver.answerQuestion(step[1] === 'right');
    case 'quiz':
      if (step[1] === 'pass') {
        return driver.passQuiz();
      }
      driver.dispatch(discardPendingChange());
      return phone.bridge.openLauncher();
    case 'guard':
      driver.guardApp(step[1], step[2]);
      // For an app that was already guarded, the step edits its minutes.
      return driver.requestEdits(appEdited({packageName: step[1], minutesPerPass: step[2]}));
    case 'minutes':
      return driver.requestEdits(appEdited({packageName: step[1], minutesPerPass: step[2]}));
    case 'enabled':
      return driver.requestEdits(appEdited({packageName: step[1], enabled: step[2]}));
    case 'remove':
      return driver.requestEdits(appRemoved({packageName: step[1]}));
    case 'budget':
      return driver.requestEdits(
        budgetEdited(step[1] === null ? {enabled: false} : {enabled: true, capMinutes: step[1]}),
      );
    case 'protection':
      return driver.requestEdits(protectionSet(step[1]));
    case 'consent':
      phone.openApp(OWN_PACKAGE);
      driver.dispatch(discardPendingChange());
      return step[1] ? driver.giveConsent() : driver.requestEdits(consentWithdrawn());
    case 'window': {
      const [, id, window] = step;
      if (!window) {
        return driver.requestEdits(scheduleDeleted({id}));
      }
      const {apps, ...hours} = window;
      return driver.requestEdits(scheduleSaved({id, ...hours, packageNames: apps}));
    }
    case 'service':
      return phone.setPermission('service', step[1] === 'on');
    case 'permission':
      return phone.setPermission(step[1], step[2]);
    case 'systemScreen':
      return phone.openSettingsPage(step[1] === 'uninstall' ? 'appInfo' : 'accessibility');
    case 'uninstall':
      phone.openApp(LAUNCHER_PACKAGE);
      return phone.uninstallApp(step[1]);
    case 'install':
    case 'update':
      phone.openApp(LAUNCHER_PACKAGE);
      return phone.installApp(createTestApp(step[1]));
    case 'kill':
      return driver.restartProcess();
    case 'reboot':
      phone.reboot();
      return driver.restartProcess();
    case 'setClock':
      return phone.setLocalTime(step[1]);
    case 'setZone':
      return phone.setZone(step[1]);
  }
}

/** Returns a message for each failing step. A step that cannot be performed ends the scenario. */
export async function playScenario({start, zone, steps}: Scenario): Promise<string[]> {
  const driver = await AppDriver.create({start, zone});
  const failures: string[] = [];
  for (const [index, rawStep] of steps.entries()) {
    const location = `step ${index + 1} ${JSON.stringify(rawStep)}`;
    const step = stepSchema.safeParse(rawStep).data;
    if (!step) {
      return [...failures, `${location}: unknown step, key or value`];
    }
    try {
      if (step[0] === 'expect') {
        failures.push(
          ...checkExpectation(driver, step[1]).map(message => `${location}: ${message}`),
        );
      } else {
        await performAction(driver, step);
      }
      await flushMicrotasks();
    } catch (error) {
      return [...failures, `${location}: ${error}`];
    }
  }
  const guardErrors = driver.state.log.filter(({code}) => code === 'guardFailed');
  return [...failures, ...guardErrors.map(({detail}) => `the guard logged: ${detail}`)];
}
