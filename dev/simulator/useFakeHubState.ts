import axios from 'axios';
import { useEffect, useState } from 'react';

import type { FakeHubState } from '../fakeHub/fakeHubSettings';

const POLL_INTERVAL_MS = 300;

/** Returns null while the fake hub does not answer. */
export function useFakeHubState(hubUrl: string): FakeHubState | null {
  const [hubState, setHubState] = useState<FakeHubState | null>(null);

  useEffect(() => {
    const intervalId = setInterval(() => {
      axios.get<FakeHubState>(`${hubUrl}/control/state`).then(
        (response) => setHubState(response.data),
        () => setHubState(null),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hubUrl]);

  return hubState;
}
