export const TIME_COLUMN = 'time_ms';
export const ACCELERATION_COLUMNS = ['accel_x', 'accel_y', 'accel_z'] as const;
export const ANGULAR_VELOCITY_COLUMNS = ['gyro_x', 'gyro_y', 'gyro_z'] as const;
export const ORIENTATION_COLUMNS = ['alpha_rad', 'beta_rad', 'gamma_rad'] as const;
/** Optional, and filled in one row only. The default is 1. */
export const AXIS_SIGN_COLUMN = 'forearm_axis_sign';
