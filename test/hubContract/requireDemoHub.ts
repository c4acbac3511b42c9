import { z } from 'zod/v3';

import type { HubCredentials } from '../../src/core/hub/hubClient';
import { sendHubRequest } from '../../src/services/hub/sendHubRequest';
import { readHubCredentials } from './hubCredentials';

const configSchema = z.object({ components: z.array(z.string()) });

/** The contract tests unlock doors and change settings, which must never happen in a real home. */
export async function assertDemoHub(credentials: HubCredentials): Promise<void> {
  const response = await sendHubRequest(credentials, { method: 'GET', path: '/api/config' });
  if (!response.ok) {
    throw new Error(`GET ${credentials.baseUrl}/api/config failed with ${response.errorCode}`);
  }
  if (!configSchema.parse(response.body).components.includes('demo')) {
    throw new Error(`Refusing to run: ${credentials.baseUrl} does not have the demo integration`);
  }
}

export default function requireDemoHub(): Promise<void> {
  return assertDemoHub(readHubCredentials());
}
