import { registerRootComponent } from 'expo';

import { registerMessageTask } from './modules/watch-link';
import { WEAR_CAPABILITIES } from './modules/watch-link/capabilities';
import { PhoneApp } from './src/phone/PhoneApp';
import { createPhoneRuntime } from './src/phone/runtime/createPhoneRuntime';
import { createPhoneServices } from './src/services/createPhoneServices';
import { appLifecycle } from './src/services/platform/appLifecycle';
import { createDataLayerLink } from './src/services/watchLink/dataLayerLink';

// One runtime for the process: a message can arrive before, during or without an activity.
const watchLink = createDataLayerLink(WEAR_CAPABILITIES.watch, appLifecycle);
const runtime = createPhoneRuntime(createPhoneServices(watchLink));

registerMessageTask(watchLink.receiveMessage);
registerRootComponent(() => <PhoneApp runtime={runtime} />);
