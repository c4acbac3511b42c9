import { useHomeStore, useHubStore } from '../runtime/PhoneRuntimeContext';
import { useIsDemo } from './useIsDemo';

/** Returns false while there is no hub, no demo mode, no room and no device. */
export function useIsSetUp(): boolean {
  const hasHub = useHubStore(({ connection }) => connection !== null);
  const isDemo = useIsDemo();
  const hasRecords = useHomeStore(({ home }) => home.rooms.length + home.devices.length > 0);
  return hasHub || isDemo || hasRecords;
}
