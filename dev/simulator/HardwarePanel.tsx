import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Simulator } from './createSimulator';
import { CheckboxField, SelectField } from './fields';

export function HardwarePanel({ simulator }: { simulator: Simulator }): ReactElement {
  const controls = useStore(simulator.controlStore);
  const setControls = simulator.controlStore.setState;

  return (
    <section aria-label="Hardware">
      <h2>Hardware</h2>
      <CheckboxField
        label="Watch has a network"
        value={controls.hasNetwork}
        onChange={(hasNetwork) => setControls({ hasNetwork })}
      />
      <CheckboxField
        label="Watch app is open"
        value={controls.isWatchAppOpen}
        onChange={(isWatchAppOpen) => setControls({ isWatchAppOpen })}
      />
      <SelectField
        label="Link"
        value={controls.peerState}
        optionLabels={{
          reachable: 'In reach',
          out_of_reach: 'Out of reach',
          app_missing: 'App not installed',
          none: 'No watch paired',
        }}
        onChange={(peerState) => setControls({ peerState })}
      />
      <SelectField
        label="Sensors"
        value={controls.sensorAvailability}
        optionLabels={{ all: 'All', no_compass: 'No compass', none: 'None' }}
        onChange={(sensorAvailability) => setControls({ sensorAvailability })}
      />
      <SelectField
        label="Phone size"
        value={controls.phoneSize}
        optionLabels={{ '390x844': '390 × 844', '360x640': '360 × 640' }}
        onChange={(phoneSize) => setControls({ phoneSize })}
      />
      <SelectField
        label="Watch size"
        value={controls.watchSize}
        optionLabels={{ '227': '227 dp', '192': '192 dp' }}
        onChange={(watchSize) => setControls({ watchSize })}
      />
    </section>
  );
}
