import { useEffect, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { LiveFace } from '../../components/live/LiveFace';
import type { PointingLocation } from '../../core/live/pointingLocation';
import type { Home } from '../../core/model/home';
import { useFaceSize } from '../components/useFaceSize';
import { useRouteStore } from '../runtime/WatchRuntimeContext';
import type { LiveSession } from './liveSession';

interface LiveScreenProps {
  session: LiveSession;
  location: PointingLocation | null;
  home: Home;
  hasOverlay: boolean;
  onRoomPress: () => void;
  onChooseDevice: () => void;
}

export function LiveScreen({
  session,
  location,
  home: { mappings, profiles },
  ...faceProps
}: LiveScreenProps): ReactElement {
  const faceSize = useFaceSize();
  const headingDeg = useSharedValue(0);
  const route = useRouteStore((state) => state.route);
  const needsToken = useRouteStore((state) => state.needsToken && state.route !== 'demo');
  const sensorAvailability = useStore(session.store, (state) => state.sensorAvailability ?? 'all');

  useEffect(
    () => session.onDirection((direction) => headingDeg.set(direction.headingDeg)),
    [session, headingDeg],
  );

  return (
    <LiveFace
      size={faceSize}
      store={session.store}
      scene={{
        devices: location?.devices ?? [],
        mappings,
        profiles,
        sensorAvailability,
        needsToken,
      }}
      headingDeg={headingDeg}
      // The position comes first, because the end of a long label is cut off.
      roomName={[location?.position?.name, location?.room.name].filter(Boolean).join(' · ')}
      route={route}
      touchHandlers={session}
      {...faceProps}
    />
  );
}
