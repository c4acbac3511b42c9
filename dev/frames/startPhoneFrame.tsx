import { registerRootComponent } from 'expo';
import { router } from 'expo-router';

import { version } from '../../package.json';
import { resetToRooms } from '../../src/phone/common/resetToRooms';
import { PhoneApp } from '../../src/phone/PhoneApp';
import { createPhoneRuntime } from '../../src/phone/runtime/createPhoneRuntime';
import { createFakeLifecycle } from '../../test/fakes/fakeHardware';
import { browserFileTransfer } from './browserFileTransfer';
import { createBrowserServices } from './browserServices';
import { emulatePhoneWindow } from './emulatePhoneWindow';

const runtime = createPhoneRuntime({
  ...createBrowserServices(),
  watchLink: window.parent.simulator.link.phoneEnd,
  lifecycle: createFakeLifecycle(),
  appVersion: version,
  files: browserFileTransfer,
  playHaptic: () => undefined,
  readClipboard: () => navigator.clipboard.readText(),
});

emulatePhoneWindow();
registerRootComponent(() => <PhoneApp runtime={runtime} />);
window.addEventListener('pagehide', () => runtime.dispose());
window.parent.simulator.appStore.setState({ phone: { runtime, router, resetToRooms } });
