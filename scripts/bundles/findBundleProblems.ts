import { FAKE_HUB_TOKEN } from '../../dev/fakeHub/fakeHubSettings';
import type { AppKind } from '../../plugins/versionCode';
import type { Bundle } from './exportBundle';

export interface AppBuild extends Bundle {
  importedNativePackages: string[];
  linkedPackages: string[];
}

interface AppRules {
  otherAppSourcePattern: RegExp;
  otherAppPackages: string[];
  maxBytes: number;
}

const APP_RULES: Record<AppKind, AppRules> = {
  phone: {
    otherAppSourcePattern: /^src\/watch\//,
    otherAppPackages: ['expo-network', 'expo-sensors'],
    maxBytes: Infinity,
  },
  watch: {
    otherAppSourcePattern: /^src\/(app|phone)\//,
    otherAppPackages: [
      'expo-document-picker',
      'expo-router',
      'expo-sharing',
      'react-native-screens',
    ],
    maxBytes: 4_500_000,
  },
};

const DEVELOPMENT_SOURCE_PATTERNS = [
  /^(bench|dev|e2e|test)\//,
  /^(modules|src)\/.*\.test\.tsx?$/,
  /node_modules\/react-native-web\//,
];

/** JavaScript never imports http-client, so nothing else would reveal its absence. */
const ALWAYS_LINKED_PACKAGES = ['http-client'];

const COMPILED_STYLES_PATH = 'node_modules/react-native-css-interop/.cache/android.js';
/** Tailwind emits this class only when it has both the theme tokens and the source files. */
const EXPECTED_CLASS_NAME = 'bg-background';

/** Returns one message for each release rule that build violates. */
export function findBundleProblems(appKind: AppKind, build: AppBuild): string[] {
  const { otherAppSourcePattern, otherAppPackages, maxBytes } = APP_RULES[appKind];
  const forbiddenPatterns = [...DEVELOPMENT_SOURCE_PATTERNS, otherAppSourcePattern];
  const problems: string[] = [];

  for (const sourcePath of build.sources.keys()) {
    if (forbiddenPatterns.some((pattern) => pattern.test(sourcePath))) {
      problems.push(`contains ${sourcePath}`);
    }
  }
  if (build.content.includes(FAKE_HUB_TOKEN)) {
    problems.push('contains FAKE_HUB_TOKEN');
  }
  for (const packageName of [...build.importedNativePackages, ...ALWAYS_LINKED_PACKAGES]) {
    if (!build.linkedPackages.includes(packageName)) {
      problems.push(`needs ${packageName}, which is not linked`);
    }
  }
  for (const packageName of otherAppPackages) {
    if (build.linkedPackages.includes(packageName)) {
      problems.push(`links ${packageName}, which only the other app needs`);
    }
  }
  if (!build.sources.get(COMPILED_STYLES_PATH)?.includes(`"${EXPECTED_CLASS_NAME}"`)) {
    problems.push(`has no NativeWind style for ${EXPECTED_CLASS_NAME}`);
  }
  if (build.content.length > maxBytes) {
    problems.push(`has ${build.content.length} bytes; the limit is ${maxBytes}`);
  }
  return problems;
}
