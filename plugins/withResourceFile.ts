import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

interface ResourceFile {
  /** Relative to android/app/src/main/res. */
  resourcePath: string;
  xml: string;
}

export const withResourceFile: ConfigPlugin<ResourceFile> = (config, { resourcePath, xml }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      const filePath = path.join(resourceDirectory, resourcePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, `<?xml version="1.0" encoding="utf-8"?>\n${xml.trim()}\n`);
      return modConfig;
    },
  ]);
