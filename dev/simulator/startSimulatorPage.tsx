import './simulator.css';

import { createRoot } from 'react-dom/client';

import { DEFAULT_CONTROLS } from './controls';
import { createSimulator } from './createSimulator';
import { SimulatorPage } from './SimulatorPage';

window.simulator = createSimulator({ ...DEFAULT_CONTROLS, ...window.initialControls });

createRoot(document.getElementById('root') as HTMLElement).render(
  <SimulatorPage simulator={window.simulator} />,
);
