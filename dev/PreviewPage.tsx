import {type ReactElement, useState, useSyncExternalStore} from 'react';
import {ControlPanel} from './ControlPanel';
import {PhoneFrame} from './phone/PhoneFrame';
import type {Simulator} from './Simulator';

export function PreviewPage({simulator}: {simulator: Simulator}): ReactElement {
  useSyncExternalStore(simulator.subscribe, simulator.getRevision);
  const [isPanelOpen, setPanelOpen] = useState(false);
  return (
    <div className="page" data-panel-open={isPanelOpen}>
      <PhoneFrame simulator={simulator} onTogglePanel={() => setPanelOpen(!isPanelOpen)} />
      <ControlPanel simulator={simulator} />
    </div>
  );
}
