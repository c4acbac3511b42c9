import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettingsStore } from '../runtime/PhoneRuntimeContext';
import { useUpdateSettings } from './useUpdateSettings';

export function GestureSection(): ReactElement {
  const { t } = useTranslation();
  const { confirmState, instantSnap } = useSettingsStore((state) => state.settings);
  const updateSettings = useUpdateSettings();

  return (
    <>
      <SectionHeader title={t('settings.sections.gestures')} />
      <SwitchRow
        icon="checkmark-done-outline"
        title={t('settings.confirmState.title')}
        caption={t('settings.confirmState.caption')}
        isOn={confirmState}
        onChange={(isOn) => updateSettings({ confirmState: isOn })}
      />
      <SwitchRow
        icon="flash-outline"
        title={t('settings.instantSnap.title')}
        caption={t('settings.instantSnap.caption')}
        isOn={instantSnap}
        onChange={(isOn) => updateSettings({ instantSnap: isOn })}
      />
    </>
  );
}
