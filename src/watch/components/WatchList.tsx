import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFaceSize } from './useFaceSize';

interface WatchListProps<Item> {
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement | null;
  onBack: () => void;
}

/** A scrolling list under a title that leads back. Each row can scroll to the circle's middle. */
export function WatchList<Item extends { id: string }>({
  title,
  items,
  renderItem,
  header,
  footer,
  onBack,
}: WatchListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const faceSize = useFaceSize();

  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: faceSize * 0.09, paddingBottom: faceSize * 0.3 }}
      ListFooterComponent={footer}
      ListHeaderComponent={
        <>
          <Pressable
            role="button"
            aria-label={t('common.back')}
            onPress={() => onBack()}
            className="flex-row items-end justify-center gap-0.5 pb-2 pr-2 active:opacity-pressed"
            style={{ minHeight: faceSize * 0.27 }}
          >
            <Icon name="chevron-back" size={15} tone="primary" />
            <Text variant="caption" font="medium" tone="primary">
              {title}
            </Text>
          </Pressable>
          {header}
        </>
      }
    />
  );
}
