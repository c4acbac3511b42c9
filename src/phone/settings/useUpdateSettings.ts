import type { Settings } from '../../core/model/settings';
import { useRetryableWrite } from '../common/WriteRetryProvider';
import { useSettingsStore } from '../runtime/PhoneRuntimeContext';

export function useUpdateSettings(): (patch: Partial<Settings>) => void {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const runWrite = useRetryableWrite();
  return (patch) => runWrite(() => updateSettings(patch));
}
