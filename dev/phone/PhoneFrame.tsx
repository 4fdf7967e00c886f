import type {ReactElement} from 'react';
import {toLocalTime} from '../../src/shared/lib/time';
import {LAUNCHER_PACKAGE, OWN_PACKAGE, SETTINGS_PACKAGE} from '../../test/standIns/phoneState';
import {SAMPLE_APPS} from '../sampleApps';
import type {Simulator} from '../Simulator';
import {ActivityHost} from './ActivityHost';
import {Launcher} from './Launcher';
import {SampleAppScreen} from './SampleAppScreen';
import {SystemSettings} from './SystemSettings';

const OVERLAY_DURATION_MS = 4000;

interface PhoneFrameProps {
  simulator: Simulator;
  onTogglePanel: () => void;
}

export function PhoneFrame({simulator, onTogglePanel}: PhoneFrameProps): ReactElement {
  const {phone, app} = simulator;
  const {bridge, clock, state} = phone;
  const time = toLocalTime(clock.state.wallMs, clock).format('HH:mm');
  const visiblePackage = state.screenOn && !bridge.wall ? state.frontPackage : null;
  const sampleApp = SAMPLE_APPS.find(
    ({packageName, layout}) => packageName === visiblePackage && layout !== 'none',
  );
  const overlay = bridge.overlays.at(-1);
  return (
    <main
      className="phone"
      dir="rtl"
      data-dark-bars={visiblePackage === null || visiblePackage === LAUNCHER_PACKAGE}>
      <div className="status-bar">
        <span>{time}</span>
        <span>{bridge.notification?.title}</span>
      </div>
      <div className="display" data-testid="display">
        <ActivityHost
          key={simulator.processId}
          Root={app.MainRoot}
          visible={visiblePackage === OWN_PACKAGE}
          testId="main"
        />
        {visiblePackage === LAUNCHER_PACKAGE && <Launcher phone={phone} time={time} />}
        {visiblePackage === SETTINGS_PACKAGE && <SystemSettings simulator={simulator} />}
        {sampleApp && <SampleAppScreen app={sampleApp} />}
        {bridge.wall && <ActivityHost Root={app.WallRoot} visible testId="wall" />}
        {overlay && clock.state.monotonicMs - overlay.shownAtMonotonicMs < OVERLAY_DURATION_MS && (
          <div className={`overlay ${overlay.kind}`} role="status">
            {overlay.text}
            <small>{overlay.caption}</small>
          </div>
        )}
        {!state.screenOn && (
          <button className="lock-screen" onClick={() => phone.setScreenOn(true)}>
            <span className="clock">{time}</span>
            הקישו לביטול הנעילה
          </button>
        )}
      </div>
      <nav className="navigation-bar">
        <button aria-label="הקודם" className="back" onClick={() => simulator.pressBack()} />
        <button
          aria-label="דף הבית"
          className="home"
          onClick={() => phone.openApp(LAUNCHER_PACKAGE)}
        />
        <button
          aria-label="Simulator controls"
          lang="en"
          className="controls"
          onClick={onTogglePanel}
        />
      </nav>
    </main>
  );
}
