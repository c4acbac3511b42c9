/** The Home Assistant APIs that test set-up needs and that Tino itself never calls. */
import {
  createConnection,
  createLongLivedTokenAuth,
  type Connection,
} from 'home-assistant-js-websocket';

import type { HubCredentials } from '../../src/core/hub/hubClient';
import './installWebSocket';

export async function postJson<Reply>(url: string, body: object, token?: string): Promise<Reply> {
  const response = await fetch(url, {
    method: 'POST',
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    body: body instanceof URLSearchParams ? body : JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
  return response.json();
}

/** Closes the connection even when runCommands fails, because an open one keeps Jest running. */
export async function runWithConnection<Value>(
  { baseUrl, token }: HubCredentials,
  runCommands: (connection: Connection) => Promise<Value>,
): Promise<Value> {
  const connection = await createConnection({ auth: createLongLivedTokenAuth(baseUrl, token) });
  try {
    return await runCommands(connection);
  } finally {
    connection.close();
  }
}

export async function createLongLivedToken(baseUrl: string, authCode: string): Promise<string> {
  const { access_token } = await postJson<{ access_token: string }>(
    `${baseUrl}/auth/token`,
    new URLSearchParams({ grant_type: 'authorization_code', code: authCode, client_id: baseUrl }),
  );
  return runWithConnection({ baseUrl, token: access_token }, (connection) =>
    connection.sendMessagePromise<string>({
      type: 'auth/long_lived_access_token',
      client_name: 'Tino contract tests',
      lifespan: 1,
    }),
  );
}

export async function createNonAdminUser(
  baseUrl: string,
  adminConnection: Connection,
): Promise<{ userId: string; token: string }> {
  const login = { username: `tino-${crypto.randomUUID()}`, password: crypto.randomUUID() };
  const { user } = await adminConnection.sendMessagePromise<{ user: { id: string } }>({
    type: 'config/auth/create',
    name: 'Tino contract tests',
    group_ids: ['system-users'],
  });
  await adminConnection.sendMessagePromise({
    type: 'config/auth_provider/homeassistant/create',
    user_id: user.id,
    ...login,
  });

  const { flow_id } = await postJson<{ flow_id: string }>(`${baseUrl}/auth/login_flow`, {
    client_id: baseUrl,
    redirect_uri: baseUrl,
    handler: ['homeassistant', null],
  });
  const { result: authCode } = await postJson<{ result: string }>(
    `${baseUrl}/auth/login_flow/${flow_id}`,
    { client_id: baseUrl, ...login },
  );
  return { userId: user.id, token: await createLongLivedToken(baseUrl, authCode) };
}
