import type {ReactElement} from 'react';
import {getMsUntilMidnight, MINUTE_MS, SECOND_MS, toLocalTime} from '../src/shared/lib/time';
import type {Simulator} from './Simulator';

export function ControlPanel({simulator}: {simulator: Simulator}): ReactElement {
  const {phone, snapshot} = simulator;
  const {clock, state} = phone;
  return (
    <aside className="panel" lang="en">
      <h1>Seyag preview</h1>
      <p>The screens and the guard are real; the phone and its other apps are simulated.</p>
      <h2>Time: {toLocalTime(clock.state.wallMs, clock).format('dddd HH:mm:ss')}</h2>
      <div className="panel-buttons">
        <button onClick={() => phone.advanceTime(3 * SECOND_MS)}>+3 seconds</button>
        <button onClick={() => phone.advanceTime(MINUTE_MS)}>+1 minute</button>
        <button onClick={() => phone.advanceTime(10 * MINUTE_MS)}>+10 minutes</button>
        <button onClick={() => phone.advanceTime(60 * MINUTE_MS)}>+1 hour</button>
        <button onClick={() => phone.advanceTime(getMsUntilMidnight(clock.state.wallMs, clock))}>
          To midnight
        </button>
        <button onClick={() => simulator.setClockPaused(!snapshot.clockPaused)}>
          {snapshot.clockPaused ? 'Resume clock' : 'Pause clock'}
        </button>
      </div>
      <h2>Device</h2>
      <div className="panel-buttons">
        <button onClick={() => phone.setScreenOn(!state.screenOn)}>
          {state.screenOn ? 'Lock screen' : 'Unlock'}
        </button>
        <button onClick={() => simulator.restartProcess()}>Kill Seyag</button>
        <button onClick={() => simulator.reboot()}>Reboot</button>
      </div>
      <h2>Data</h2>
      <div className="panel-buttons">
        <button onClick={() => simulator.loadSample()}>Lived-in sample</button>
        <button onClick={() => simulator.loadFreshInstall()}>Fresh install</button>
      </div>
    </aside>
  );
}
