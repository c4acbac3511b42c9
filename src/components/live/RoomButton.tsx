import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Route } from '../../core/link/watchReport';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { MAX_FACE_FONT_SCALE } from './FaceButton';

/** A disc, a ring, a square and a cross, so that color is not the only difference. */
const CONNECTION_DOTS: Record<Route, ReactElement> = {
  direct: <View className="h-2 w-2 rounded-full bg-success" />,
  relay: <View className="h-[9px] w-[9px] rounded-full border-2 border-primary-foreground" />,
  demo: <View className="h-2 w-2 rounded-[1px] bg-warning" />,
  offline: <Icon name="close-sharp" size={13} tone="error" />,
};

interface RoomButtonProps {
  roomName: string;
  route: Route;
  onPress: () => void;
}

/** The connection dot and the current room, at the top of the Live face. */
export function RoomButton({ roomName, route, onPress }: RoomButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('live.roomButton', { room: roomName, route: t(`live.routes.${route}`) })}
      onPress={() => onPress()}
      className="absolute inset-x-[17%] top-0 h-[27%] min-h-12 justify-end active:opacity-pressed"
    >
      <View className="flex-row items-center justify-center">
        {CONNECTION_DOTS[route]}
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FACE_FONT_SCALE}
          className="ml-1.5 mr-0.5 shrink"
        >
          {roomName}
        </Text>
        <Icon name="chevron-down" size={11} tone="subtle" />
      </View>
    </Pressable>
  );
}
