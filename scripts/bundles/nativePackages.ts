import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod/v3';

import { runExpoCommand } from './runExpoCommand';

/** Matches the directory of the innermost npm package or of a local module, and captures its name. */
const PACKAGE_DIRECTORY_PATTERN = /^(?:.*node_modules|modules)\/((?:@[^/]+\/)?[^/]+)/;
const GRADLE_FILE_PATHS = ['android/build.gradle', 'android/build.gradle.kts'];

const expoModulesSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });
const reactNativeConfigSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) });

/** Returns the names of the packages that own one of sourcePaths and have Android code. */
export function listNativePackages(
  sourcePaths: Iterable<string>,
  repositoryDirectory: string,
): string[] {
  const packageNames = new Set<string>();
  for (const sourcePath of sourcePaths) {
    const [packagePath, packageName] = PACKAGE_DIRECTORY_PATTERN.exec(sourcePath) ?? [];
    if (!packagePath || !packageName) continue;
    const hasAndroidCode = GRADLE_FILE_PATHS.some((filePath) =>
      existsSync(path.join(repositoryDirectory, packagePath, filePath)),
    );
    if (hasAndroidCode) packageNames.add(packageName);
  }
  return [...packageNames];
}

/** Returns the names of the packages that Gradle links in projectRoot. */
export function listLinkedPackages(projectRoot: string): string[] {
  const queryAutolinking = (command: string): unknown =>
    JSON.parse(
      runExpoCommand('autolinking', [command, '--platform', 'android', '--json'], projectRoot),
    );

  const { modules } = expoModulesSchema.parse(queryAutolinking('resolve'));
  const { dependencies } = reactNativeConfigSchema.parse(queryAutolinking('react-native-config'));
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}
