/** Creates the owner of the new Home Assistant instance at HUB_URL and prints an access token. */

import { createLongLivedToken, postJson } from './homeAssistantAdmin';
import { waitUntil } from './waitUntil';

const STARTUP_TIMEOUT_MS = 300_000;

/** isReady rejects while the hub refuses connections. */
function waitForStartup(description: string, isReady: () => Promise<boolean>): Promise<void> {
  return waitUntil(description, () => isReady().catch(() => false), STARTUP_TIMEOUT_MS);
}

async function onboardHomeAssistant(baseUrl: string): Promise<string> {
  await waitForStartup(
    'onboarding is served',
    async () => (await fetch(`${baseUrl}/api/onboarding`)).ok,
  );

  // The later `core_config` step is skipped because it starts internet integrations.
  const { auth_code } = await postJson<{ auth_code: string }>(`${baseUrl}/api/onboarding/users`, {
    name: 'Owner',
    username: 'owner',
    password: crypto.randomUUID(),
    client_id: baseUrl,
    language: 'en',
  });
  const token = await createLongLivedToken(baseUrl, auth_code);

  await waitForStartup('every integration has started', async () => {
    const headers = { Authorization: `Bearer ${token}` };
    const config = await (await fetch(`${baseUrl}/api/config`, { headers })).json();
    return config.state === 'RUNNING';
  });
  return token;
}

if (!process.env.HUB_URL) throw new Error('HUB_URL must be set');
onboardHomeAssistant(process.env.HUB_URL).then(console.log);
