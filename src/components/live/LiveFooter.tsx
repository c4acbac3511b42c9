import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LiveTouchHandlers } from '../../core/live/liveController';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { FaceButton, MAX_FACE_FONT_SCALE } from './FaceButton';
import type { LiveView } from './liveView';

interface LiveFooterProps {
  view: LiveView;
  touchHandlers: LiveTouchHandlers;
  onChooseDevice?: () => void;
}

export function LiveFooter({
  view: { bottomButton, previousDevice, isUntrained },
  touchHandlers,
  onChooseDevice,
}: LiveFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { getZoneColor } = useTheme();

  // The keys end a press when the button under the finger becomes another one.
  if (bottomButton === 'cancel_hold') {
    return (
      <FaceButton key="cancel" label={t('common.cancel')} onPress={touchHandlers.cancelHold} />
    );
  }
  if (bottomButton === 'choose_device' && onChooseDevice) {
    return <FaceButton key="devices" label={t('live.devices')} onPress={onChooseDevice} />;
  }
  if (bottomButton === 'previous_device' && previousDevice) {
    return (
      <FaceButton
        key="previous"
        label={previousDevice.name}
        aria-label={t('live.previousDevice', { name: previousDevice.name })}
        icon="arrow-undo"
        iconColor={getZoneColor(previousDevice.colorIndex)}
        onPressIn={touchHandlers.startTouch}
        onPressOut={touchHandlers.endTouch}
        onPress={touchHandlers.tapPreviousDevice}
      />
    );
  }
  if (!isUntrained) return null;
  return (
    <View className="pointer-events-none absolute inset-x-0 top-[77%] items-center">
      <Text variant="caption" tone="warning" maxFontSizeMultiplier={MAX_FACE_FONT_SCALE}>
        {t('common.untrained')}
      </Text>
    </View>
  );
}
