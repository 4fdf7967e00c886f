import type {ReactElement} from 'react';
import type {LaunchableApp} from '../../src/shared/native/guardBridge';
import type {FakePhone} from '../../test/standIns/FakePhone';
import {DIALER_PACKAGE, OWN_PACKAGE, SETTINGS_PACKAGE} from '../../test/standIns/phoneState';

const DOCKED_PACKAGES = [DIALER_PACKAGE, OWN_PACKAGE, SETTINGS_PACKAGE];

function isDocked({packageName}: LaunchableApp): boolean {
  return DOCKED_PACKAGES.includes(packageName);
}

export function Launcher({phone, time}: {phone: FakePhone; time: string}): ReactElement {
  const renderApp = ({packageName, label, iconUri}: LaunchableApp): ReactElement => (
    <button key={packageName} onClick={() => phone.openApp(packageName)}>
      <img src={iconUri} alt="" />
      <span>{label}</span>
    </button>
  );
  return (
    <div className="launcher" data-testid="launcher">
      <div className="clock">{time}</div>
      <div className="app-grid">
        {phone.state.apps.filter(app => !isDocked(app)).map(renderApp)}
      </div>
      <div className="dock">{phone.state.apps.filter(isDocked).map(renderApp)}</div>
    </div>
  );
}
