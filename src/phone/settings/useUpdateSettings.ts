import type { Settings } from '../../core/model/settings';
import { useSettingsStore } from '../runtime/PhoneRuntimeContext';
import { useRetryableWrite } from '../shell/WriteRetryProvider';

export function useUpdateSettings(): (patch: Partial<Settings>) => void {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const runWrite = useRetryableWrite();
  return (patch) => runWrite(() => updateSettings(patch));
}
