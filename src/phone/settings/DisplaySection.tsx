import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { settingsSchema } from '../../core/model/settings';
import { useSettingsStore } from '../runtime/PhoneRuntimeContext';
import { useUpdateSettings } from './useUpdateSettings';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const { language, appearance } = useSettingsStore((state) => state.settings);
  const updateSettings = useUpdateSettings();

  return (
    <>
      <SectionHeader title={t('settings.language.title')} />
      <SegmentedControl
        label={t('settings.language.title')}
        options={settingsSchema.shape.language.options.map((value) => ({
          value,
          label: t(`settings.language.${value}`),
        }))}
        value={language}
        onChange={(value) => updateSettings({ language: value })}
      />
      <SectionHeader title={t('settings.appearance.title')} />
      <SegmentedControl
        label={t('settings.appearance.title')}
        options={settingsSchema.shape.appearance.options.map((value) => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
      />
    </>
  );
}
