import {logError} from '../../../src/entities/DiagnosticLog';
import {prepareBudget} from '../support/preparations';
import type {Scene} from '../support/Preview';

export const settingsScenes: Record<string, Scene> = {
  disclosure: {base: 'fresh'},
  'home-empty': {base: 'fresh', navigate: preview => preview.tap('סירוב')},
  home: {base: 'sample'},
  'home-fallback-spent': {
    async prepare(driver) {
      driver.guardApp('example.metzia', 1);
      await prepareBudget(5, 5)(driver);
      Object.assign(driver.phone.state.permissions, {service: false, usage: true, overlay: true});
    },
  },
  'home-recovered': {
    prepare: driver => Object.assign(driver.phone.storage.entries, {settings: '{'}),
  },
  'storage-newer-format': {
    prepare: driver => Object.assign(driver.phone.storage.entries, {settings: '{"version":99}'}),
  },
  picker: {
    async navigate(preview) {
      await preview.tap('הוספת אפליקציות');
      await preview.getByRole('checkbox', 'Loopi').click();
    },
  },
  'picker-no-results': {
    async navigate(preview) {
      await preview.tap('הוספת אפליקציות');
      await preview.getByRole('textbox').fill('מחשבון');
    },
  },
  'app-detail': {base: 'sample', navigate: preview => preview.tap('מבזקון')},
  'app-detail-invalid': {
    async navigate(preview) {
      await preview.tap('Pixly');
      await preview.getByRole('textbox').fill('500');
    },
  },
  'app-detail-raise': {navigate: preview => preview.tap('Pixly', 'הגדלה')},
  'app-detail-discard': {navigate: preview => preview.tap('Pixly', 'הגדלה', 'חזרה')},
  'loosening-quiz': {navigate: preview => preview.tap('Pixly', 'הגדלה', 'מעבר לחידון')},
  'schedules-no-apps': {base: 'fresh', navigate: preview => preview.tap('סירוב', 'לוח זמנים')},
  'schedules-empty': {navigate: preview => preview.tap('לוח זמנים')},
  schedules: {base: 'sample', navigate: preview => preview.tap('לוח זמנים')},
  'schedule-editor': {base: 'sample', navigate: preview => preview.tap('לוח זמנים', /^כל יום/)},
  'schedule-editor-new': {navigate: preview => preview.tap('לוח זמנים', 'שעות העבודה')},
  'schedule-editor-invalid': {
    async navigate(preview) {
      await preview.tap('לוח זמנים', 'שעות העבודה');
      await preview.getByRole('textbox', 'עד שעה').fill('9');
      await preview.tap('אישור השינוי');
    },
  },
  'budget-off': {navigate: preview => preview.tap('מכסה יומית')},
  budget: {base: 'sample', navigate: preview => preview.tap('מכסה יומית')},
  'budget-refused': {
    prepare: prepareBudget(10, 10),
    navigate: preview => preview.tap('מכסה יומית', 'הגדלה'),
  },
  'budget-confirm': {
    prepare: prepareBudget(10, 7),
    navigate: preview => preview.tap('מכסה יומית', 'הקטנה', 'אישור השינוי'),
  },
  shema: {navigate: preview => preview.tap('תדירות')},
  protection: {base: 'sample', navigate: preview => preview.tap(/^הגנה/)},
  'protection-help': {navigate: preview => preview.tap(/^הגנה/, 'השמירה נעצרת מעצמה')},
  'protection-withdraw': {navigate: preview => preview.tap(/^הגנה/, 'ביטול ההסכמה')},
  'disclosure-reread': {navigate: preview => preview.tap(/^הגנה/, 'גילוי נאות')},
  about: {navigate: preview => preview.tap(/^הגנה/, 'אודות')},
  'log-empty': {navigate: preview => preview.tap(/^הגנה/, 'אודות', 'יומן תקלות')},
  log: {
    prepare: driver => driver.dispatch(logError('invalidQuestion', 'brachot-8[3]: options')),
    navigate: preview => preview.tap(/^הגנה/, 'אודות', 'יומן תקלות'),
  },
};
