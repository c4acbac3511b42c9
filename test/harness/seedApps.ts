import type { HubCredentials } from '../../src/core/hub/hubClient';
import type { HubEntity } from '../../src/core/hub/hubEntity';
import type { ActionLogEntry } from '../../src/core/model/actionLog';
import type { Home } from '../../src/core/model/home';
import type { Settings } from '../../src/core/model/settings';
import type { PhoneRuntime } from '../../src/phone/runtime/createPhoneRuntime';
import type { WatchRuntime } from '../../src/watch/runtime/createWatchRuntime';
import type { Preferences } from '../../src/watch/runtime/preferencesStore';

/** The state that the user's earlier set-up has left in both apps. */
export interface AppSeed {
  /** `hub`, the default, connects the hub. `none` leaves the phone on Welcome. */
  mode?: 'hub' | 'demo' | 'none';
  home?: Home;
  settings?: Partial<Omit<Settings, 'demoMode'>>;
  demoEntities?: HubEntity[];
  logEntries?: ActionLogEntry[];
  /** forearmAxisSign is 1 by default; null starts the watch at "Lower your arm". */
  watchPreferences?: Partial<Preferences>;
}

function assertOk(result: { ok: boolean }, operationName: string): void {
  if (!result.ok) throw new Error(`${operationName} returned ${JSON.stringify(result)}`);
}

export async function seedPhone(
  runtime: PhoneRuntime,
  { mode = 'hub', home, settings, demoEntities, logEntries }: AppSeed,
  credentials: HubCredentials,
): Promise<void> {
  if (settings) runtime.settingsStore.getState().updateSettings(settings);
  if (mode === 'hub') {
    assertOk(await runtime.hubStore.getState().connectHub(credentials), 'connectHub');
  }
  if (home) {
    const result = runtime.homeStore.getState().updateHome(() => home);
    assertOk(result, 'updateHome');
  }
  if (demoEntities) runtime.demoStore.getState().addEntities(demoEntities);
  if (mode === 'demo') runtime.enterDemoMode();
  if (logEntries) runtime.activityStore.getState().addEntries(logEntries);
}

export function seedWatch(runtime: WatchRuntime, { watchPreferences }: AppSeed): void {
  runtime.preferencesStore
    .getState()
    .updatePreferences({ forearmAxisSign: 1, ...watchPreferences });
}
