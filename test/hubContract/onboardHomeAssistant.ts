/** Creates the owner of the new Home Assistant instance at HUB_URL and prints an access token. */
import { setTimeout as sleep } from 'node:timers/promises';

import { createLongLivedToken, postJson } from './homeAssistantAdmin';

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 500;

async function waitUntil(description: string, isReady: () => Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isReady().catch(() => false))) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${STARTUP_TIMEOUT_MS} ms waiting until ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

async function onboardHomeAssistant(baseUrl: string): Promise<string> {
  await waitUntil(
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

  await waitUntil('every integration has started', async () => {
    const headers = { Authorization: `Bearer ${token}` };
    const config = await (await fetch(`${baseUrl}/api/config`, { headers })).json();
    return config.state === 'RUNNING';
  });
  return token;
}

if (!process.env.HUB_URL) throw new Error('HUB_URL must be set');
onboardHomeAssistant(process.env.HUB_URL).then(console.log);
