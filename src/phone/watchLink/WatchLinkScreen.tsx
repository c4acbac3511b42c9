import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { PendingWipeNotice } from '../common/PendingWipeNotice';
import { RecordCountGrid } from '../common/RecordCountGrid';
import { useSyncStore } from '../runtime/PhoneRuntimeContext';
import { InstallSteps } from './InstallSteps';
import { LinkIllustration } from './LinkIllustration';
import { LINK_STATUS_STYLES } from './linkStatus';
import { useLinkStatus } from './useLinkStatus';
import { WatchDetails } from './WatchDetails';
import { WatchNotices } from './WatchNotices';

export function WatchLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const { status, watchName, lastSyncAt } = useLinkStatus();
  const syncNow = useSyncStore((state) => state.syncNow);
  const needsInstall = status === 'no_watch' || status === 'app_missing';
  const report = useSyncStore((state) => (needsInstall ? null : state.watchReport));

  function renderFooter(): ReactElement | undefined {
    if (needsInstall) return undefined;
    if (status === 'needs_hub') {
      return (
        <Button
          label={t('hub.noHub.action')}
          size="large"
          onPress={() => router.navigate('/hub')}
        />
      );
    }
    return (
      <Button
        label={t('watchLink.syncNow')}
        icon="sync"
        size="large"
        isLoading={status === 'syncing'}
        isDisabled={status === 'out_of_reach'}
        onPress={() => void syncNow()}
      />
    );
  }

  return (
    <EditorScreen title={t('watchLink.title')} footer={renderFooter()}>
      <Card className="items-center gap-3">
        <LinkIllustration status={status} hasWatchData={report !== null} />
        <View
          role="status"
          aria-live="polite"
          collapsable={false}
          className="items-center gap-2 self-stretch"
        >
          <Text variant="title" className="text-center">
            {watchName}
          </Text>
          <Badge
            label={t(`watchLink.status.${status}.label`)}
            tone={LINK_STATUS_STYLES[status].tone}
          />
          <Text variant="label" tone="muted" className="text-center">
            {t(`watchLink.status.${status}.message`)}
          </Text>
        </View>
      </Card>
      <PendingWipeNotice />
      <InstallSteps status={status} />
      {report && (
        <>
          <WatchNotices report={report} />
          <WatchDetails
            report={report}
            lastSyncAt={lastSyncAt}
            isRouteKnown={status !== 'out_of_reach' && status !== 'needs_hub'}
          />
          <SectionHeader title={t('watchLink.contentsTitle')} />
          <RecordCountGrid counts={report} />
        </>
      )}
    </EditorScreen>
  );
}
