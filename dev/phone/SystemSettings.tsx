import type {ReactElement} from 'react';
import type {SettingsPage} from '../../src/shared/native/guardBridge';
import type {FakePhone} from '../../test/standIns/FakePhone';
import {DIALER_PACKAGE, OWN_PACKAGE, SETTINGS_PACKAGE} from '../../test/standIns/phoneState';
import {SAMPLE_APPS, type SampleApp} from '../sampleApps';
import type {Simulator} from '../Simulator';

const PAGE_TITLES: Record<SettingsPage, string> = {
  accessibility: 'נגישות',
  usage: 'גישה לנתוני שימוש',
  overlay: 'הצגה מעל אפליקציות אחרות',
  notifications: 'התראות',
  battery: 'סוללה ללא הגבלה',
  appInfo: 'פרטי האפליקציה',
};

function InstallRow({phone, app}: {phone: FakePhone; app: SampleApp}): ReactElement {
  const isInstalled = phone.state.apps.some(({packageName}) => packageName === app.packageName);
  const uninstallApp = (): void =>
    app.packageName === OWN_PACKAGE
      ? phone.openSettingsPage('appInfo')
      : phone.uninstallApp(app.packageName);
  return (
    <button onClick={isInstalled ? uninstallApp : () => phone.installApp(app)}>
      <img src={app.iconUri} alt="" />
      <span>{app.label}</span>
      <b>{isInstalled ? 'הסרה' : 'התקנה'}</b>
    </button>
  );
}

function SettingsIndex({phone}: {phone: FakePhone}): ReactElement {
  const removableApps = SAMPLE_APPS.filter(
    ({packageName}) => packageName !== DIALER_PACKAGE && packageName !== SETTINGS_PACKAGE,
  );
  return (
    <>
      <h2>סייג</h2>
      {(Object.keys(PAGE_TITLES) as SettingsPage[]).map(page => (
        <button key={page} onClick={() => phone.openSettingsPage(page)}>
          {PAGE_TITLES[page]}
        </button>
      ))}
      <h2>אפליקציות</h2>
      {removableApps.map(app => (
        <InstallRow key={app.packageName} phone={phone} app={app} />
      ))}
    </>
  );
}

function SettingsDetail({
  simulator,
  page,
}: {
  simulator: Simulator;
  page: SettingsPage;
}): ReactElement {
  const {phone} = simulator;
  if (page === 'appInfo') {
    return (
      <>
        <h2>סייג</h2>
        <button onClick={() => simulator.uninstallOwnApp()}>הסרת התקנה</button>
        <button onClick={() => simulator.restartProcess()}>אילוץ עצירה</button>
      </>
    );
  }
  const permission = page === 'accessibility' ? 'service' : page;
  return (
    <>
      <label>
        <span>הרשאה לסייג</span>
        <input
          type="checkbox"
          role="switch"
          checked={phone.state.permissions[permission]}
          onChange={event => phone.setPermission(permission, event.target.checked)}
        />
      </label>
      <button onClick={() => simulator.pressBack()}>
        <b>חזרה</b>
      </button>
    </>
  );
}

export function SystemSettings({simulator}: {simulator: Simulator}): ReactElement {
  const page = simulator.phone.state.settingsPage;
  return (
    <div className="settings" data-testid="system-settings">
      <h1>{page ? PAGE_TITLES[page] : 'הגדרות'}</h1>
      {page ? (
        <SettingsDetail simulator={simulator} page={page} />
      ) : (
        <SettingsIndex phone={simulator.phone} />
      )}
    </div>
  );
}
