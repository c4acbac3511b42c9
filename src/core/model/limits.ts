export const MAX_NAME_LENGTH = 40;
export const MAX_ENTITY_COUNT = 50_000;
export const MAX_ROOM_COUNT = 200;
export const MAX_DEVICE_COUNT = 2_000;
export const MAX_POSITIONS_PER_ROOM = 8;
export const MAX_MAPPING_DATA_LENGTH = 4_096;
export const MAX_MAPPING_DATA_DEPTH = 8;
export const MAX_LOG_ENTRY_COUNT = 200;

export const MAX_BEARING_DEG = 359;
export const MAX_PITCH_DEG = 90;
