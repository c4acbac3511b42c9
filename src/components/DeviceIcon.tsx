import type { ReactElement } from 'react';

import { ENTRANCE_COVER_CLASSES } from '../core/actions/holdPolicy';
import { getEntityDomain } from '../core/model/device';
import { DEVICE_ICON_PATHS } from './deviceIconPaths';
import { Icon, type IconStyleProps } from './Icon';
import { PathIcon } from './PathIcon';

const DOMAIN_ICONS = [
  { name: 'bulb', domains: ['light'] },
  { name: 'tv', domains: ['media_player', 'remote'] },
  { name: 'thermometer', domains: ['climate', 'water_heater'] },
  { name: 'toggle', domains: ['switch', 'input_boolean'] },
  { name: 'lock-closed', domains: ['lock'] },
  { name: 'shield', domains: ['alarm_control_panel'] },
  { name: 'color-palette', domains: ['scene'] },
  { name: 'play-circle', domains: ['script', 'automation'] },
  { name: 'radio-button-on', domains: ['button', 'input_button'] },
  { name: 'water', domains: ['humidifier', 'valve'] },
  { name: 'disc', domains: ['vacuum'] },
  { name: 'videocam', domains: ['camera'] },
  { name: 'speedometer', domains: ['sensor', 'binary_sensor'] },
] as const;

function findIconPath(entityDomain: string | undefined, deviceClass: string): string | null {
  switch (entityDomain) {
    case 'cover':
      return DEVICE_ICON_PATHS[ENTRANCE_COVER_CLASSES.includes(deviceClass) ? 'garage' : 'blind'];
    case 'fan':
      return DEVICE_ICON_PATHS.fan;
    case 'media_player':
      return deviceClass === 'speaker' ? DEVICE_ICON_PATHS.speaker : null;
    default:
      return null;
  }
}

interface DeviceIconProps extends IconStyleProps {
  /** Selects the icon, so that covers, fans and locks differ within the domain `other`. */
  entityId: string | null;
  /** Selects the icon while entityId is null. */
  domain?: string;
  /** Distinguishes a garage door from a blind, and a speaker from a television. */
  deviceClass: string | null;
  isFilled?: boolean;
}

export function DeviceIcon({
  entityId,
  domain,
  deviceClass,
  isFilled = false,
  ...styleProps
}: DeviceIconProps): ReactElement {
  const iconDomain = entityId === null ? domain : getEntityDomain(entityId);
  const path = findIconPath(iconDomain, deviceClass ?? '');
  if (path) return <PathIcon path={path} {...styleProps} />;

  const icon = DOMAIN_ICONS.find(({ domains }) => domains.some((entry) => entry === iconDomain));
  const name = icon?.name ?? 'cube';
  return <Icon name={isFilled ? name : `${name}-outline`} {...styleProps} />;
}
