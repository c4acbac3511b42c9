import type { ReactElement, ReactNode } from 'react';

import { Card } from './Card';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';

interface NavigationRowProps extends RowContentProps {
  onPress: () => void;
  /** Non-interactive content before the chevron, such as a Badge. */
  trailing?: ReactNode;
  /** False for a row that acts in place instead of opening a screen or a sheet. */
  hasChevron?: boolean;
}

/** A card whose accessible name is its text: the title, then the caption. */
export function NavigationRow({
  onPress,
  trailing,
  hasChevron = true,
  ...contentProps
}: NavigationRowProps): ReactElement {
  return (
    <Card
      onPress={onPress}
      isPadded={false}
      className="min-h-16 flex-row items-center gap-3 px-3.5 py-3"
    >
      <RowContent {...contentProps} />
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="subtle" />}
    </Card>
  );
}
