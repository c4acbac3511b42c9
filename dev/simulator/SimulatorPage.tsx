import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ArmPanel } from './ArmPanel';
import { createConfiguredHome } from './configuredHome';
import { PHONE_SIZES, WATCH_SIZES } from './controls';
import type { Simulator } from './createSimulator';
import { HardwarePanel } from './HardwarePanel';
import { HubPanel } from './HubPanel';
import { setHubFault } from './setHubFault';

const VIBRATION_LABELS = ['', 'Vibrated once', 'Vibrated twice'];

export function SimulatorPage({ simulator }: { simulator: Simulator }): ReactElement {
  const controls = useStore(simulator.controlStore);
  const { phone, watch, vibrationPulseCounts } = useStore(simulator.appStore);

  async function loadConfiguredHome(): Promise<void> {
    await setHubFault(controls.hubUrl, 'none');
    if (phone?.runtime.settingsStore.getState().settings.demoMode) phone.runtime.leaveDemoMode();
    await simulator.seedApps({ home: createConfiguredHome() });
    phone?.resetToRooms();
  }

  return (
    <main>
      <iframe name="phone" title="Phone" src="/" style={PHONE_SIZES[controls.phoneSize]} />
      <div className="column">
        <div className="watch" data-open={controls.isWatchAppOpen}>
          {/* A watch's sensors never change while it runs, so a change restarts the app. */}
          <iframe
            key={controls.sensorAvailability}
            name="watch"
            title="Watch"
            src="/"
            style={WATCH_SIZES[controls.watchSize]}
          />
          <output key={vibrationPulseCounts.length}>
            {VIBRATION_LABELS[vibrationPulseCounts.at(-1) ?? 0]}
          </output>
        </div>
        <ArmPanel simulator={simulator} />
      </div>
      <div className="column">
        <header>
          <h1>Tino simulator</h1>
          <p>Load the home, aim at Floor lamp, then snap.</p>
          <button className="primary" disabled={!phone || !watch} onClick={loadConfiguredHome}>
            Load a configured home
          </button>
        </header>
        <HubPanel hubUrl={controls.hubUrl} />
        <HardwarePanel simulator={simulator} />
      </div>
    </main>
  );
}
