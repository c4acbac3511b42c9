import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { LargeTitleListScreen } from '../../components/LargeTitleListScreen';
import { LargeTitleScreen } from '../../components/LargeTitleScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import type { ActionLogEntry } from '../../core/model/actionLog';
import { isSuccessfulOutcome } from '../../core/model/actionOutcome';
import { MAX_LOG_ENTRY_COUNT } from '../../core/model/limits';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrentTimeMs } from '../common/useCurrentTimeMs';
import { useActivityStore } from '../runtime/PhoneRuntimeContext';
import { groupEntriesByDay } from './activityItems';
import { ActivityRow } from './ActivityRow';
import { ClearActivityButton } from './ClearActivityButton';

const FILTERS = ['all', 'problems'] as const;

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const entries = useActivityStore((state) => state.entries);
  if (entries.length > 0) return <ActivityList entries={entries} />;

  return (
    <LargeTitleScreen title={t('activity.title')}>
      <EmptyState
        icon="time-outline"
        title={t('activity.empty.title')}
        message={t('activity.empty.message')}
        secondaryAction={{ label: t('activity.empty.action'), onPress: () => router.navigate('/') }}
      />
    </LargeTitleScreen>
  );
}

function ActivityList({ entries }: { entries: ActionLogEntry[] }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const visibleEntries = entries.filter((entry) => filter === 'all' || !isSuccessfulOutcome(entry));

  return (
    <LargeTitleListScreen
      title={t('activity.title')}
      actions={<ClearActivityButton />}
      listHeader={
        <SegmentedControl
          label={t('activity.filter.label')}
          options={FILTERS.map((value) => ({ value, label: t(`activity.filter.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      data={groupEntriesByDay(visibleEntries)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <DayHeader timestamp={item.timestamp} />
        ) : (
          <ActivityRow entry={item.entry} />
        )
      }
      ListFooterComponent={
        <View className="pt-6">
          {visibleEntries.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title={t('activity.noProblems.title')}
              message={t('activity.noProblems.message')}
            />
          ) : (
            <Text variant="caption" tone="subtle" className="text-center">
              {t('activity.retention', { entryCount: MAX_LOG_ENTRY_COUNT })}
            </Text>
          )}
        </View>
      }
    />
  );
}

function DayHeader({ timestamp }: { timestamp: string }): ReactElement {
  const { formatDay } = useFormatters();
  const nowMs = useCurrentTimeMs();
  return <SectionHeader title={formatDay(timestamp, nowMs)} className="pb-1" />;
}
