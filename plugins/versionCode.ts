export type AppKind = 'phone' | 'watch';

const APP_DIGITS: Record<AppKind, number> = { phone: 0, watch: 1 };

/**
 * Returns 102030 for the phone and 102031 for the watch at version 1.2.3. Two APKs with one
 * application ID must have different version codes.
 */
export function getVersionCode(version: string, appKind: AppKind): number {
  const match = /^(\d+)\.(\d{1,2})\.(\d{1,2})$/.exec(version);
  if (!match) {
    throw new Error(
      `version must be major.minor.patch, with minor and patch below 100; received ${version}`,
    );
  }
  const [, major, minor, patch] = match;
  return Number(major) * 100_000 + Number(minor) * 1000 + Number(patch) * 10 + APP_DIGITS[appKind];
}
