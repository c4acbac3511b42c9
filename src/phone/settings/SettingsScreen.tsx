import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeTitleScreen } from '../../components/LargeTitleScreen';
import { NavigationRow } from '../../components/NavigationRow';
import { SectionHeader } from '../../components/SectionHeader';
import { PendingWipeNotice } from '../common/PendingWipeNotice';
import { useHubStore, usePhoneRuntime } from '../runtime/PhoneRuntimeContext';
import { ConnectionSection } from './ConnectionSection';
import { DemoSection } from './DemoSection';
import { DisplaySection } from './DisplaySection';
import { GestureSection } from './GestureSection';
import { WipeRow } from './WipeRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { services, deleteAllData } = usePhoneRuntime();
  const disconnectHub = useHubStore((state) => state.disconnectHub);
  const hasHub = useHubStore(({ connection }) => connection !== null);

  return (
    <LargeTitleScreen title={t('shell.tabs.settings')}>
      <ConnectionSection />
      <GestureSection />
      <DisplaySection />
      <DemoSection />

      <SectionHeader title={t('settings.sections.data')} />
      <NavigationRow
        icon="archive-outline"
        title={t('settings.backup.title')}
        caption={t('settings.backup.caption')}
        onPress={() => router.navigate('/backup')}
      />
      {hasHub && (
        <WipeRow translationKey="disconnectHub" icon="unlink-outline" onWipe={disconnectHub} />
      )}
      <PendingWipeNotice />
      <WipeRow translationKey="deleteAllData" icon="trash-outline" onWipe={deleteAllData} />

      <SectionHeader title={t('common.appName')} />
      <NavigationRow
        icon="information-circle-outline"
        title={t('settings.about.title')}
        caption={t('settings.about.version', { version: services.appVersion })}
        onPress={() => router.navigate('/about')}
      />
    </LargeTitleScreen>
  );
}
