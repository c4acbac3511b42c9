import { router } from 'expo-router';

/** Shows Rooms as the only screen, so that Android back does not return to a finished flow. */
export function resetToRooms(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
