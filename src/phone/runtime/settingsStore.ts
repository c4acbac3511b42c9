import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Language,
  type Settings,
} from '../../core/model/settings';
import { resolveLanguage } from '../../i18n/resolveLanguage';
import type { DocumentStorage } from '../../services/storage/documentStorage';
import type { SaveResult } from './saveResult';

export interface SettingsState {
  settings: Settings;
  /** settings.language, with `system` resolved. */
  language: Language;
  /** To change demoMode, call the runtime's enterDemoMode or leaveDemoMode instead. */
  updateSettings(patch: Partial<Settings>): SaveResult;
  /** Reads the system languages again. */
  refreshLanguage(): void;
}

export function createSettingsStore(
  documents: DocumentStorage,
  getSystemLocales: () => string[],
): StoreApi<SettingsState> {
  const document = documents.openDocument('settings', settingsSchema, DEFAULT_SETTINGS);
  const getLanguage = (settings: Settings): Language =>
    resolveLanguage(settings.language, getSystemLocales());

  return createStore<SettingsState>((set, get) => ({
    settings: document.initialValue,
    language: getLanguage(document.initialValue),
    updateSettings(patch) {
      const settings = { ...get().settings, ...patch };
      const result = document.writeValue(settings);
      if (result.ok) set({ settings, language: getLanguage(settings) });
      return result;
    },
    refreshLanguage: () => set({ language: getLanguage(get().settings) }),
  }));
}
