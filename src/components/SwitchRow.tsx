import type { ReactElement } from 'react';

import { CARD_CLASS_NAME } from './Card';
import { RowContent, type RowContentProps } from './RowContent';
import { Switch, type SwitchStateProps } from './Switch';

/** A card that is one switch, named by its title. */
export function SwitchRow({
  isOn,
  onChange,
  ...contentProps
}: RowContentProps & SwitchStateProps): ReactElement {
  return (
    <Switch
      label={contentProps.title}
      accessibilityHint={contentProps.caption}
      isOn={isOn}
      onChange={onChange}
      className={`${CARD_CLASS_NAME} px-3.5 py-3`}
    >
      <RowContent {...contentProps} />
    </Switch>
  );
}
