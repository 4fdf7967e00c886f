import {protectionSet, shemaEnabledSet} from '../../../src/entities/Settings';
import {openPixly, prepareBudget} from '../support/preparations';
import type {Scene} from '../support/Preview';

export const wallScenes: Record<string, Scene> = {
  'wall-question': {prepare: openPixly},
  'wall-source': {prepare: openPixly, navigate: preview => preview.tap('לעיון:')},
  'wall-notice': {prepare: openPixly, navigate: preview => preview.tap('בלי בדיקת רב')},
  'wall-correct': {prepare: openPixly, navigate: preview => preview.answerQuestion(true)},
  'wall-cooldown': {prepare: openPixly, navigate: preview => preview.answerQuestion(false)},
  'wall-passed': {
    prepare: openPixly,
    async navigate(preview) {
      for (let index = 0; index < 2; index += 1) {
        await preview.answerQuestion(true);
        await preview.continueQuiz();
      }
      await preview.answerQuestion(true);
    },
  },
  'wall-low-budget-long-name': {
    async prepare(driver) {
      await prepareBudget(10, 7)(driver);
      driver.guardApp('example.metzia', 120);
    },
    navigate: preview => preview.launchApp('מציאה'),
  },
  'wall-budget-spent': {
    prepare: prepareBudget(10, 10),
    navigate: preview => preview.launchApp('Pixly'),
  },
  'wall-uninstall': {
    prepare(driver) {
      driver.requestEdits(protectionSet(true));
      driver.phone.openSettingsPage('appInfo');
    },
  },
  'shema-overlay': {
    prepare(driver) {
      driver.dispatch(shemaEnabledSet(true));
      driver.phone.openApp('example.chirpy');
    },
    navigate: preview => preview.pressPanelButton('+1 hour'),
  },
};
