import type { ReactElement } from 'react';

import { getEntityDomain, type DeviceDomain } from '../core/model/device';
import { Icon, type IconStyleProps } from './Icon';

const DOMAIN_ICONS = [
  { name: 'bulb', domains: ['light'] },
  { name: 'tv', domains: ['media_player', 'remote'] },
  { name: 'thermometer', domains: ['climate', 'water_heater'] },
  { name: 'toggle', domains: ['switch', 'input_boolean'] },
  { name: 'reorder-four', domains: ['cover'] },
  { name: 'aperture', domains: ['fan'] },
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

interface DeviceIconProps extends IconStyleProps {
  /** Selects the icon, so that covers, fans and locks differ within the domain `other`. */
  entityId: string | null;
  /** Selects the icon while entityId is null. */
  domain?: DeviceDomain;
  isFilled?: boolean;
}

export function DeviceIcon({
  entityId,
  domain,
  isFilled = false,
  ...styleProps
}: DeviceIconProps): ReactElement {
  const iconDomain = entityId === null ? domain : getEntityDomain(entityId);
  const icon = DOMAIN_ICONS.find(({ domains }) => domains.some((entry) => entry === iconDomain));
  const name = icon?.name ?? 'cube';
  return <Icon name={isFilled ? name : `${name}-outline`} {...styleProps} />;
}
