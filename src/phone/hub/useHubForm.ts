import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useHaptics } from '../../components/useHaptics';
import { parseHubToken, type HubTokenErrorCode } from '../../core/hub/parseHubToken';
import { parseHubUrl, type HubUrlErrorCode } from '../../core/hub/parseHubUrl';
import { useHubStore, usePhoneRuntime } from '../runtime/PhoneRuntimeContext';
import type { ConnectErrorCode } from './hubAdvice';

type TokenFieldErrorCode = HubTokenErrorCode | 'address_changed' | 'clipboard_empty';

export type HubTestState =
  | { status: 'idle' | 'testing' | 'passed' }
  | { status: 'failed'; errorCode: ConnectErrorCode; baseUrl: string };

export interface HubForm {
  addressText: string;
  tokenText: string;
  /** Null while addressText is invalid. */
  baseUrl: string | null;
  addressErrorCode: HubUrlErrorCode | null;
  tokenErrorCode: TokenFieldErrorCode | null;
  /** The saved token is sent only to the origin for which it was entered. */
  canUseSavedToken: boolean;
  hasUnsavedChanges: boolean;
  testState: HubTestState;
  changeAddress: (text: string) => void;
  changeToken: (text: string) => void;
  pasteToken: () => Promise<void>;
  /** Saves the connection and ends demo mode when the test passes. */
  testConnection: () => Promise<void>;
}

export function useHubForm(): HubForm {
  const { services, leaveDemoMode } = usePhoneRuntime();
  const { connection, connectHub, checkHub } = useHubStore((state) => state);
  const playHaptic = useHaptics();
  const savedAddress = connection?.baseUrl ?? '';
  const [addressText, setAddressText] = useState(savedAddress);
  const [tokenText, setTokenText] = useState('');
  const [addressErrorCode, setAddressErrorCode] = useState<HubUrlErrorCode | null>(null);
  const [tokenErrorCode, setTokenErrorCode] = useState<TokenFieldErrorCode | null>(null);
  const [testState, setTestState] = useState<HubTestState>({ status: 'idle' });

  const parsedUrl = parseHubUrl(addressText);
  const parsedToken = parseHubToken(tokenText);
  const baseUrl = parsedUrl.ok ? parsedUrl.baseUrl : null;
  const canUseSavedToken = baseUrl === savedAddress;

  function changeAddress(text: string): void {
    setAddressText(text);
    setAddressErrorCode(null);
    setTestState({ status: 'idle' });
  }

  function changeToken(text: string): void {
    setTokenText(text);
    setTokenErrorCode(null);
    setTestState({ status: 'idle' });
  }

  async function pasteToken(): Promise<void> {
    const clipboardText = await services.readClipboard();
    if (clipboardText.trim() === '') setTokenErrorCode('clipboard_empty');
    else changeToken(clipboardText);
  }

  function findTokenErrorCode(): TokenFieldErrorCode | null {
    if (parsedToken.ok) return null;
    if (parsedToken.errorCode !== 'empty' || !connection) return parsedToken.errorCode;
    return canUseSavedToken ? null : 'address_changed';
  }

  async function testConnection(): Promise<void> {
    const nextTokenErrorCode = findTokenErrorCode();
    setAddressErrorCode(parsedUrl.ok ? null : parsedUrl.errorCode);
    setTokenErrorCode(nextTokenErrorCode);
    if (baseUrl === null || nextTokenErrorCode) return;

    Keyboard.dismiss();
    setTestState({ status: 'testing' });
    const result = await (parsedToken.ok
      ? connectHub({ baseUrl, token: parsedToken.token })
      : checkHub());
    const hasPassed = result.ok && leaveDemoMode().ok;
    playHaptic(hasPassed ? 'success' : 'failure');
    if (!hasPassed) {
      const errorCode = result.ok ? 'storage_failed' : result.errorCode;
      setTestState({ status: 'failed', errorCode, baseUrl });
      return;
    }
    setAddressText(baseUrl);
    setTokenText('');
    setTestState({ status: 'passed' });
  }

  return {
    addressText,
    tokenText,
    baseUrl,
    addressErrorCode,
    tokenErrorCode,
    canUseSavedToken,
    hasUnsavedChanges: addressText !== savedAddress || tokenText !== '',
    testState,
    changeAddress,
    changeToken,
    pasteToken,
    testConnection,
  };
}
