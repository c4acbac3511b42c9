import { registerRootComponent } from 'expo';
import { BackHandler } from 'react-native';

import { createWatchRuntime } from '../../src/watch/runtime/createWatchRuntime';
import { WatchApp } from '../../src/watch/WatchApp';
import { createBrowserServices } from './browserServices';

const { simulator } = window.parent;

const runtime = createWatchRuntime({
  ...createBrowserServices(),
  watchLink: simulator.link.watchEnd,
  lifecycle: simulator.watchLifecycle,
  sensors: simulator.sensors,
  network: simulator.network,
  playVibration: simulator.recordVibration,
});

// A browser has no back key, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });
document.documentElement.style.background = 'black';
registerRootComponent(() => <WatchApp runtime={runtime} />);
window.addEventListener('pagehide', () => runtime.dispose());
simulator.appStore.setState({ watch: { runtime } });
