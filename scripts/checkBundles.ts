import path from 'node:path';

import { exportBundle, HAS_HERMES_COMPILER } from './bundles/exportBundle';
import { findBundleProblems } from './bundles/findBundleProblems';
import { listLinkedPackages, listNativePackages } from './bundles/nativePackages';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');

const APPS = [
  { appKind: 'phone', projectRoot: REPOSITORY_DIRECTORY },
  { appKind: 'watch', projectRoot: path.join(REPOSITORY_DIRECTORY, 'watch') },
] as const;

// One export at a time: NativeWind writes the styles of every root to the same file.
for (const { appKind, projectRoot } of APPS) {
  const bundle = exportBundle(projectRoot);
  const problems = findBundleProblems(appKind, {
    ...bundle,
    importedNativePackages: listNativePackages(bundle.sources.keys(), REPOSITORY_DIRECTORY),
    linkedPackages: listLinkedPackages(projectRoot),
  });

  const sizeMb = (bundle.content.length / 1_000_000).toFixed(2);
  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript (no Hermes compiler)';
  console.log(`${appKind}: ${sizeMb} MB of ${format}, ${bundle.sources.size} modules`);
  for (const problem of problems) {
    console.error(`Error: the ${appKind} bundle ${problem}`);
    process.exitCode = 1;
  }
}
