import { execFileSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** Runs one of the expo package's executables in projectRoot and returns its standard output. */
export function runExpoCommand(
  executable: 'cli' | 'autolinking',
  commandArguments: string[],
  projectRoot: string,
): string {
  return execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${executable}`), ...commandArguments],
    {
      cwd: projectRoot,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
    },
  );
}
