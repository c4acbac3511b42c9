import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { RowContent } from '../../components/RowContent';
import { TriggerIcon } from '../../components/TriggerIcon';
import type { GestureKind } from '../../core/model/trigger';
import { isCountedVerdict, type AttemptVerdict } from '../../core/practice/evaluateAttempt';
import { useFormatters } from '../../i18n/useFormatters';
import { getTintStyle } from '../../theme/getTintStyle';
import { useTheme } from '../../theme/ThemeProvider';

interface AttemptRowProps {
  kind: GestureKind;
  verdict: AttemptVerdict;
  /** Tints the row, so that its result is readable while the user points. */
  isLatest: boolean;
}

export function AttemptRow({ kind, verdict, isLatest }: AttemptRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const { scheme } = useTheme();
  const isCounted = isCountedVerdict(verdict);
  const tone = isCounted ? 'success' : 'warning';

  function formatVerdict(): string {
    switch (verdict.type) {
      case 'rejected':
        return t(`practice.rejections.${verdict.reason}`);
      case 'outside_zone':
        return t(`practice.sides.${verdict.side}`, {
          angle: formatDegrees(verdict.angleDeg),
          deviceName: verdict.deviceName,
        });
      case 'counted':
      case 'too_brief':
        return t(`practice.verdicts.${verdict.type}`, { deviceName: verdict.deviceName });
      default:
        return t(`practice.verdicts.${verdict.type}`);
    }
  }

  return (
    <View
      accessible
      className={`flex-row items-center gap-3 px-3 py-2.5 ${isLatest ? 'rounded-lg border' : 'border-b border-outline'}`}
      style={isLatest ? getTintStyle(scheme, tone) : undefined}
    >
      <RowContent
        icon={<TriggerIcon trigger={kind} tone={isCounted ? 'primary' : 'subtle'} />}
        title={formatVerdict()}
        caption={t(`common.triggers.${kind}`)}
      />
      <Icon name={isCounted ? 'checkmark-circle' : 'close-circle-outline'} tone={tone} />
    </View>
  );
}
