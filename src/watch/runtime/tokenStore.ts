import { createStore, type StoreApi } from 'zustand/vanilla';

import { hubTokenSchema, type HubToken } from '../../core/link/linkMessages';
import type { Snapshot } from '../../core/link/snapshot';
import { parseJson } from '../../core/text/parseJson';
import type { SecureStorage } from '../../services/serviceTypes';
import { createKeystore } from '../../services/storage/keystore';

const TOKEN_KEY = 'hubToken';

export interface TokenState {
  /** Check isTokenFor before each use: a token stays here until the keystore has deleted it. */
  hubToken: HubToken | null;
  loadToken(): Promise<void>;
  /** When the keystore fails, hubToken is used until the app closes and then requested again. */
  saveToken(hubToken: HubToken): Promise<void>;
  deleteToken(): Promise<void>;
}

export function isTokenFor(hubToken: HubToken, snapshot: Snapshot | null): boolean {
  const hub = snapshot?.hub;
  return hubToken.connectionId === hub?.connectionId && hubToken.baseUrl === hub.baseUrl;
}

export function createTokenStore(secureStorage: SecureStorage): StoreApi<TokenState> {
  const keystore = createKeystore(secureStorage);

  return createStore<TokenState>((set) => ({
    hubToken: null,
    async loadToken() {
      const result = await keystore.readSecret(TOKEN_KEY);
      if (!result.ok || result.secret === null) return;
      set({ hubToken: hubTokenSchema.safeParse(parseJson(result.secret)).data ?? null });
    },
    async saveToken({ connectionId, baseUrl, token }) {
      const hubToken = { connectionId, baseUrl, token };
      await keystore.writeSecret(TOKEN_KEY, JSON.stringify(hubToken));
      set({ hubToken });
    },
    async deleteToken() {
      const result = await keystore.deleteSecret(TOKEN_KEY);
      if (result.ok) set({ hubToken: null });
    },
  }));
}
