import type { HubClient, HubCredentials } from '../core/hub/hubClient';
import type { WatchLink } from '../core/link/watchLink';
import type { RecordContext } from '../core/model/fields';
import type { Result } from '../core/result';
import type { SensorSource } from '../core/sensors/samples';
import type { Unsubscribe } from '../core/subscription';

/** Each write is atomic; two writes are not. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
}

/** The platform keystore. A method rejects when the keystore fails. */
export interface SecureStorage {
  /** Resolves to null when key is absent or the keystore has invalidated it. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, secret: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type HapticEvent = 'selection' | 'drag_step' | 'swipe_threshold' | 'success' | 'failure';

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface FileTransfer {
  /** Opens the system share sheet for file. */
  shareTextFile(file: TextFile): Promise<Result<object, 'share_failed'>>;
  /** Deletes the copy that shareTextFile left in the app's cache. */
  deleteSharedFiles(): Result<object, 'storage_failed'>;
  /** Opens the system document picker. A file above maxBytes is refused without being read. */
  pickTextFile(
    maxBytes: number,
  ): Promise<Result<{ fileName: string; text: string }, 'cancelled' | 'too_large' | 'unreadable'>>;
}

export interface CommonServices extends RecordContext {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  lifecycle: AppLifecycle;
  watchLink: WatchLink;
  createHubClient(credentials: HubCredentials): HubClient;
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getSystemLocales(): string[];
  setKeepAwake(isEnabled: boolean): void;
}

export interface PhoneServices extends CommonServices {
  appVersion: string;
  files: FileTransfer;
  playHaptic(event: HapticEvent): void;
  readClipboard(): Promise<string>;
}

export interface WatchServices extends CommonServices {
  sensors: SensorSource;
  network: NetworkMonitor;
  /** patternMs alternates pause and vibration durations, starting with a pause. */
  playVibration(patternMs: number[]): void;
}
