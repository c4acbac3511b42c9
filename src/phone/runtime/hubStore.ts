import { createStore, type StoreApi } from 'zustand/vanilla';

import { getTimestamp } from '../../core/clock';
import type { HubClient, HubCredentials, HubErrorCode, HubResult } from '../../core/hub/hubClient';
import { observeHubResults } from '../../core/hub/observeHubResults';
import type { HubToken } from '../../core/link/linkMessages';
import {
  hubConnectionSchema,
  type HubConnection,
  type TemperatureUnit,
} from '../../core/model/hubConnection';
import { createTaskQueue } from '../../core/taskQueue';
import type { PhoneServices } from '../../services/serviceTypes';
import type { DocumentStorage, WriteResult } from '../../services/storage/documentStorage';
import { createTokenStorage, getUnusedTokenRef } from './tokenStorage';

type ConnectResult =
  { ok: true } | { ok: false; errorCode: HubErrorCode | 'storage_failed'; detail?: string };

export interface HubState {
  connection: HubConnection | null;
  /** The hub answered 401 to either device, or the keystore has lost the token. */
  needsToken: boolean;
  /** Tests credentials, and saves them only when the test passes. */
  connectHub(credentials: HubCredentials): Promise<ConnectResult>;
  /** The user's test of the saved token. Passing it resumes requests after a 401. */
  checkHub(): Promise<ConnectResult>;
  disconnectHub(): Promise<WriteResult>;
  /** Resolves to null without a connection, without its token, and after a 401. */
  loadToken(): Promise<HubToken | null>;
  createHubClient(hubToken: HubToken): HubClient;
  reportUnauthorized(connectionId: string): void;
}

const DOCUMENT_KEY = 'hubConnection';

export function createHubStore(
  documents: DocumentStorage,
  services: PhoneServices,
): StoreApi<HubState> {
  const document = documents.openDocument(DOCUMENT_KEY, hubConnectionSchema.nullable(), null);
  const tokens = createTokenStorage(services.secureStorage);
  // A connection and its token are two writes, so changes to them must not interleave.
  const enqueueChange = createTaskQueue();
  const getConnection = (): HubConnection | null => store.getState().connection;

  async function saveConnection(
    { baseUrl, token }: HubCredentials,
    temperatureUnit: TemperatureUnit,
  ): Promise<WriteResult> {
    const connection: HubConnection = {
      id: services.createId(),
      baseUrl,
      tokenRef: getUnusedTokenRef(getConnection()?.tokenRef),
      lastCheckedAt: getTimestamp(services.clock),
      status: 'ok',
      temperatureUnit,
    };
    const tokenResult = await tokens.writeToken(connection.tokenRef, token);
    const result = tokenResult.ok ? document.writeValue(connection) : tokenResult;
    if (result.ok) store.setState({ connection, needsToken: false });
    await tokens.deleteUnusedTokens(getConnection()?.tokenRef);
    return result;
  }

  async function connectHub(credentials: HubCredentials): Promise<ConnectResult> {
    const hubClient = services.createHubClient(credentials);
    const statusResult = await hubClient.getStatus();
    if (!statusResult.ok) return statusResult;
    const unitResult = await hubClient.getTemperatureUnit();
    if (!unitResult.ok) return unitResult;
    return saveConnection(credentials, unitResult.temperatureUnit);
  }

  function setStatus(connectionId: string, status: HubConnection['status']): void {
    const previous = getConnection();
    // Only a passed test, which creates a new connection, ends `unauthorized`.
    if (previous?.id !== connectionId || previous.status === 'unauthorized') return;
    const connection = { ...previous, status, lastCheckedAt: getTimestamp(services.clock) };
    // Requests must stop after a 401 even when the status cannot be stored.
    document.writeValue(connection);
    store.setState({ connection, needsToken: status === 'unauthorized' });
  }

  function handleHubResult(connectionId: string, result: HubResult): void {
    if (result.ok && getConnection()?.status === 'unreachable') setStatus(connectionId, 'ok');
    if (!result.ok && result.errorCode === 'unauthorized') setStatus(connectionId, 'unauthorized');
  }

  async function readToken(connection: HubConnection): Promise<string | null> {
    const token = await tokens.readToken(connection.tokenRef);
    if (getConnection() === connection) {
      store.setState({ needsToken: token === null || connection.status === 'unauthorized' });
    }
    return token;
  }

  async function checkHub(): Promise<ConnectResult> {
    const connection = getConnection();
    const token = connection && (await readToken(connection));
    if (!token) return { ok: false, errorCode: 'unauthorized' };
    const result = await connectHub({ baseUrl: connection.baseUrl, token });
    if (!result.ok && result.errorCode !== 'storage_failed') {
      setStatus(
        connection.id,
        result.errorCode === 'unauthorized' ? 'unauthorized' : 'unreachable',
      );
    }
    return result;
  }

  async function disconnectHub(): Promise<WriteResult> {
    const result = document.removeValue();
    if (!result.ok) return result;
    store.setState({ connection: null, needsToken: false });
    return tokens.deleteUnusedTokens(undefined);
  }

  async function loadToken(): Promise<HubToken | null> {
    const connection = getConnection();
    if (!connection || connection.status === 'unauthorized') return null;
    const token = await readToken(connection);
    if (getConnection() !== connection) return loadToken();
    return token ? { connectionId: connection.id, baseUrl: connection.baseUrl, token } : null;
  }

  const store = createStore<HubState>(() => ({
    connection: document.initialValue,
    needsToken: document.initialValue?.status === 'unauthorized',
    connectHub: (credentials) => enqueueChange(() => connectHub(credentials)),
    checkHub: () => enqueueChange(checkHub),
    disconnectHub: () => enqueueChange(disconnectHub),
    loadToken,
    createHubClient: ({ connectionId, baseUrl, token }) =>
      observeHubResults(services.createHubClient({ baseUrl, token }), (result) =>
        handleHubResult(connectionId, result),
      ),
    reportUnauthorized: (connectionId) => setStatus(connectionId, 'unauthorized'),
  }));

  void loadToken();
  // A killed process or a failed deletion can leave a token that no connection refers to.
  if (!documents.listProblems().some(({ key }) => key === DOCUMENT_KEY)) {
    void tokens.deleteUnusedTokens(document.initialValue?.tokenRef);
  }

  return store;
}
