import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { Button, type ButtonAction } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { IndexedEntity } from '../../core/hub/entityIndex';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme/ThemeProvider';
import { listEntityRows, type DomainHeader, type EntityListRow } from './entityRows';

const SEARCH_DEBOUNCE_MS = 150;

export interface SearchableEntityListProps {
  index: IndexedEntity[];
  /** Shown between the search field and the list while the query is empty. */
  toolbar?: ReactNode;
  /** The background behind the list, which the sticky headers repeat. */
  backgroundToken: 'background' | 'surfaceModal';
  renderEntity: (item: IndexedEntity) => ReactElement;
}

export function SearchableEntityList({
  index,
  toolbar,
  backgroundToken,
  renderEntity,
}: SearchableEntityListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<EntityListRow>>(null);
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const [includesSecondary, setIncludesSecondary] = useState(false);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const { rows, headerIndices, secondaryCount } = listEntityRows(index, query, includesSecondary);
  const secondaryToggle: ButtonAction = {
    icon: includesSecondary ? 'eye-off-outline' : 'eye-outline',
    label: includesSecondary
      ? t('hub.entities.hideSecondary')
      : t('hub.entities.showSecondary', { count: secondaryCount }),
    onPress: () => setIncludesSecondary(!includesSecondary),
  };

  return (
    <>
      <View className="px-4 pb-1">
        <SearchField
          label={t('hub.entities.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {query === '' && toolbar}
      {rows.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon="search-outline"
            title={t('hub.entities.noMatch.title')}
            message={t('hub.entities.noMatch.message')}
            secondaryAction={secondaryCount > 0 ? secondaryToggle : undefined}
          />
        </ScreenScrollView>
      ) : (
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={(row) => ('entity' in row ? row.entity.entityId : row.deviceDomain)}
          getItemType={(row) => ('entity' in row ? 'entity' : 'header')}
          renderItem={({ item }) =>
            'entity' in item ? (
              renderEntity(item)
            ) : (
              <View style={{ backgroundColor: colors[backgroundToken] }}>
                <DomainHeaderRow {...item} />
              </View>
            )
          }
          stickyHeaderIndices={headerIndices}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          // Lets a hardware keyboard scroll the list when every row is disabled.
          tabIndex={0}
          ListFooterComponent={
            secondaryCount > 0 ? (
              <Button {...secondaryToggle} variant="text" className="m-2" />
            ) : null
          }
        />
      )}
    </>
  );
}

function DomainHeaderRow({ deviceDomain, entityCount }: DomainHeader): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <SectionHeader
      title={t(`hub.entities.domains.${deviceDomain}`)}
      className="px-4 pb-2"
      trailing={
        <Text variant="caption" font="mono" tone="subtle">
          {formatNumber(entityCount)}
        </Text>
      }
    />
  );
}
