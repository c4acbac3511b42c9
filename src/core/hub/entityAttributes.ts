import type { HubEntity } from './hubEntity';

/** The bits of `supported_features`, by entity domain. */
export const ENTITY_FEATURES = {
  mediaPlayer: {
    pause: 1,
    volumeSet: 4,
    volumeMute: 8,
    previousTrack: 16,
    nextTrack: 32,
    turnOn: 128,
    turnOff: 256,
    volumeStep: 1024,
    selectSource: 2048,
    stop: 4096,
    play: 16384,
  },
  climate: { temperature: 1, temperatureRange: 2, turnOff: 128, turnOn: 256 },
  cover: { open: 1, close: 2, setPosition: 4, stop: 8, openTilt: 16, closeTilt: 32 },
  fan: { setSpeed: 1, turnOff: 16, turnOn: 32 },
  lock: { open: 1 },
} as const;

const ACTIVE_STATES = [
  'on',
  'playing',
  'paused',
  'open',
  'unlocked',
  'heat',
  'cool',
  'heat_cool',
  'auto',
  'dry',
  'fan_only',
];

export function getNumberAttribute(entity: HubEntity, attributeName: string): number | null {
  const value = entity.attributes[attributeName];
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

export function getStringAttribute(entity: HubEntity, attributeName: string): string | null {
  const value = entity.attributes[attributeName];
  return typeof value === 'string' ? value : null;
}

export function getStringListAttribute(entity: HubEntity, attributeName: string): string[] {
  const value = entity.attributes[attributeName];
  return Array.isArray(value) ? value.filter((item) => typeof item === 'string') : [];
}

/** Returns true when `supported_features` has every bit of featureMask. */
export function hasFeatures(entity: HubEntity, featureMask: number): boolean {
  return ((getNumberAttribute(entity, 'supported_features') ?? 0) & featureMask) === featureMask;
}

/** Lights have no brightness feature bit: every color mode except `onoff` implies dimming. */
export function isDimmable(entity: HubEntity): boolean {
  return getStringListAttribute(entity, 'supported_color_modes').some((mode) => mode !== 'onoff');
}

/** Returns whether entity is on, open or running, which lists show with a filled icon. */
export function isEntityActive({ state }: HubEntity): boolean {
  return ACTIVE_STATES.includes(state);
}
