import axios from 'axios';

import type { HubFault } from '../fakeHub/fakeHubSettings';

export async function setHubFault(hubUrl: string, fault: HubFault): Promise<void> {
  await axios.post(`${hubUrl}/control/fault`, { fault });
}
