import type { SecureStorage } from '../../services/serviceTypes';
import type { WriteResult } from '../../services/storage/documentStorage';
import { createKeystore } from '../../services/storage/keystore';

/**
 * A new token goes to the key that the stored connection does not use. A process killed before
 * it writes the new connection therefore still pairs the old address with the old token.
 */
const TOKEN_REFS = ['hubToken.0', 'hubToken.1'] as const;

export function getUnusedTokenRef(usedTokenRef: string | undefined): string {
  return usedTokenRef === TOKEN_REFS[0] ? TOKEN_REFS[1] : TOKEN_REFS[0];
}

interface TokenStorage {
  /** Resolves to null when the keystore has lost the token or fails. */
  readToken(tokenRef: string): Promise<string | null>;
  writeToken(tokenRef: string, token: string): Promise<WriteResult>;
  deleteUnusedTokens(usedTokenRef: string | undefined): Promise<WriteResult>;
}

export function createTokenStorage(secureStorage: SecureStorage): TokenStorage {
  const keystore = createKeystore(secureStorage);

  return {
    async readToken(tokenRef) {
      const result = await keystore.readSecret(tokenRef);
      return result.ok ? result.secret : null;
    },
    writeToken: keystore.writeSecret,
    async deleteUnusedTokens(usedTokenRef) {
      const unusedTokenRefs = TOKEN_REFS.filter((tokenRef) => tokenRef !== usedTokenRef);
      const results = await Promise.all(unusedTokenRefs.map(keystore.deleteSecret));
      return results.find((result) => !result.ok) ?? { ok: true };
    },
  };
}
