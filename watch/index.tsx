import { registerRootComponent } from 'expo';

import { registerMessageTask } from '../modules/watch-link';
import { WEAR_CAPABILITIES } from '../modules/watch-link/capabilities';
import { createWatchServices } from '../src/services/createWatchServices';
import { appLifecycle } from '../src/services/platform/appLifecycle';
import { createDataLayerLink } from '../src/services/watchLink/dataLayerLink';
import { createWatchRuntime } from '../src/watch/runtime/createWatchRuntime';
import { WatchApp } from '../src/watch/WatchApp';

// One runtime for the process: a message can arrive before, during or without an activity.
const watchLink = createDataLayerLink(WEAR_CAPABILITIES.phone, appLifecycle);
const runtime = createWatchRuntime(createWatchServices(watchLink));

registerMessageTask(watchLink.receiveMessage);
registerRootComponent(() => <WatchApp runtime={runtime} />);
