import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod/v3';

import { runExpoCommand } from './runExpoCommand';

export interface Bundle {
  content: Buffer;
  /** The text of each bundled module, by its path from the repository root. */
  sources: Map<string, string>;
}

/** The hermes-compiler package has no executable for Linux on ARM. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const metadataSchema = z.object({
  fileMetadata: z.object({ android: z.object({ bundle: z.string() }) }),
});

const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string().nullable()),
});

function readJsonFile(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readSources(sourceMapPath: string): Bundle['sources'] {
  const { sources, sourcesContent } = sourceMapSchema.parse(readJsonFile(sourceMapPath));
  return new Map(
    sources.map((source, index) => [source.replace(/^\//, ''), sourcesContent[index] ?? '']),
  );
}

/** Exports the Android release bundle of projectRoot. */
export function exportBundle(projectRoot: string): Bundle {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tino-bundle-'));
  try {
    // As in a Gradle release build, the source map takes the debug information out of the bytecode.
    const options = ['--platform', 'android', '--source-maps', '--output-dir', outputDirectory];
    if (!HAS_HERMES_COMPILER) options.push('--no-bytecode');
    runExpoCommand('cli', ['export', ...options], projectRoot);

    const metadata = metadataSchema.parse(
      readJsonFile(path.join(outputDirectory, 'metadata.json')),
    );
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata.android.bundle);
    return { content: readFileSync(bundlePath), sources: readSources(`${bundlePath}.map`) };
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
