import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.join(__dirname, '..');
const ROOT_PATHS = { phone: '.', watch: 'watch' };
const COPIED_PATHS = ['package.json', 'app.config.ts', 'watch/package.json', 'watch/app.config.ts'];
const LINKED_PATHS = ['assets', 'modules', 'node_modules', 'plugins', 'src'];

type AppKind = keyof typeof ROOT_PATHS;

/** Prebuild runs in a copy, so that it cannot replace a developer's own android/ directories. */
let workDirectory: string;

function readAndroidFile(appKind: AppKind, filePath: string) {
  return readFileSync(path.join(workDirectory, ROOT_PATHS[appKind], 'android', filePath), 'utf8');
}

function readManifest(appKind: AppKind) {
  return readAndroidFile(appKind, 'app/src/main/AndroidManifest.xml');
}

function readResource(appKind: AppKind, resourcePath: string) {
  return readAndroidFile(appKind, `app/src/main/res/${resourcePath}`);
}

function listMatches(text: string, pattern: RegExp) {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}

beforeAll(() => {
  workDirectory = mkdtempSync(path.join(tmpdir(), 'tino-prebuild-'));
  for (const filePath of COPIED_PATHS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, filePath), path.join(workDirectory, filePath));
  }
  for (const directory of LINKED_PATHS) {
    symlinkSync(
      path.join(REPOSITORY_DIRECTORY, directory),
      path.join(workDirectory, directory),
      'junction',
    );
  }
  for (const rootPath of Object.values(ROOT_PATHS)) {
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'prebuild', '--platform', 'android', '--no-install'],
      {
        cwd: path.join(workDirectory, rootPath),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
      },
    );
  }
});

afterAll(() => rmSync(workDirectory, { recursive: true }));

describe.each(['phone', 'watch'] as const)('the generated %s project', (appKind) => {
  it('has the shared application ID', () => {
    expect(readAndroidFile(appKind, 'app/build.gradle')).toContain(
      "applicationId 'app.tino.remote'",
    );
  });

  it('signs a release with the key in the Gradle properties', () => {
    expect(readAndroidFile(appKind, 'app/build.gradle')).toContain(
      'storeFile file(TINO_STORE_FILE)',
    );
  });

  it('removes the unused permissions of libraries', () => {
    const permissions = listMatches(
      readManifest(appKind),
      /permission\.(\w+)" tools:node="remove"/g,
    );

    expect(permissions).toEqual([
      'ACCESS_WIFI_STATE',
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('disables cloud backup', () => {
    expect(readManifest(appKind)).toContain('android:allowBackup="false"');
  });

  it('excludes its data from device-to-device transfer', () => {
    const rules = readResource(appKind, 'xml/data_extraction_rules.xml');

    expect(readManifest(appKind)).toContain('dataExtractionRules="@xml/data_extraction_rules"');
    expect(listMatches(rules, /exclude domain="(\w+)"/g)).toEqual(['root', 'file', 'sharedpref']);
  });

  it('allows http:// hubs', () => {
    const rules = readResource(appKind, 'xml/network_security_config.xml');

    expect(readManifest(appKind)).toContain('networkSecurityConfig="@xml/network_security_config"');
    expect(rules).toContain('<base-config cleartextTrafficPermitted="true">');
  });

  it('trusts system and user certificate authorities', () => {
    const rules = readResource(appKind, 'xml/network_security_config.xml');

    expect(listMatches(rules, /certificates src="(\w+)"/g)).toEqual(['system', 'user']);
  });

  it('declares only its own capability', () => {
    const capabilities = listMatches(readResource(appKind, 'values/wear.xml'), /<item>(\w+)</g);

    expect(capabilities).toEqual([`tino_${appKind}`]);
  });

  it('protects the capability from resource shrinking', () => {
    expect(readResource(appKind, 'raw/wear_keep.xml')).toContain(
      'tools:keep="@array/android_wear_capabilities"',
    );
  });

  it('has an adaptive icon with a monochrome layer', () => {
    const icon = readResource(appKind, 'mipmap-anydpi-v26/ic_launcher.xml');

    expect(listMatches(icon, /<(\w+) android:drawable/g)).toEqual([
      'background',
      'foreground',
      'monochrome',
    ]);
  });
});

describe('the two projects', () => {
  const COMMON_PERMISSIONS = ['INTERNET', 'VIBRATE', 'WAKE_LOCK'];

  it.each([
    ['phone', COMMON_PERMISSIONS],
    ['watch', ['ACCESS_NETWORK_STATE', 'HIGH_SAMPLING_RATE_SENSORS', ...COMMON_PERMISSIONS]],
  ] as const)('request on the %s only the permissions in PRIVACY.md', (appKind, expected) => {
    expect(listMatches(readManifest(appKind), /permission\.(\w+)"\/>/g)).toEqual(expected);
  });

  it('have different version codes', () => {
    const readVersionCode = (appKind: AppKind) =>
      listMatches(readAndroidFile(appKind, 'app/build.gradle'), /versionCode (\d+)/g);

    expect(readVersionCode('watch')).not.toEqual(readVersionCode('phone'));
  });

  it('have the same debug key', () => {
    expect(readAndroidFile('watch', 'app/debug.keystore')).toBe(
      readAndroidFile('phone', 'app/debug.keystore'),
    );
  });

  it.each(COPIED_PATHS)('are generated without a change to %s', (filePath) => {
    const readFrom = (directory: string) => readFileSync(path.join(directory, filePath), 'utf8');

    expect(readFrom(workDirectory)).toBe(readFrom(REPOSITORY_DIRECTORY));
  });
});

describe('the phone project', () => {
  it('has no Wear OS declaration', () => {
    expect(readManifest('phone')).not.toMatch(/type\.watch|android\.wearable/);
  });

  it.each([
    ['values', '#f4f6fb'],
    ['values-night', '#080a0f'],
  ])('has the splash background of its theme in %s', (directory, expectedColor) => {
    expect(readResource('phone', `${directory}/colors.xml`)).toContain(
      `"splashscreen_background">${expectedColor}<`,
    );
  });
});

describe('the watch project', () => {
  it.each([
    '<uses-feature android:name="android.hardware.type.watch" android:required="true"/>',
    '<uses-library android:name="com.google.android.wearable" android:required="true"/>',
    '<meta-data android:name="com.google.android.wearable.standalone" android:value="false"/>',
  ])('declares %s', (element) => {
    expect(readManifest('watch')).toContain(element);
  });

  it('bundles the shared sources again for every release', () => {
    expect(readAndroidFile('watch', 'app/build.gradle')).toContain('upToDateWhen { false }');
  });

  it('requires API level 30', () => {
    expect(readAndroidFile('watch', 'gradle.properties')).toContain('android.minSdkVersion=30');
  });

  it('builds for 32-bit ARM', () => {
    expect(readAndroidFile('watch', 'gradle.properties')).toMatch(
      /^reactNativeArchitectures=.*armeabi-v7a/m,
    );
  });

  it('does not show the placeholder splash image', () => {
    expect(readResource('watch', 'values/styles.xml')).not.toContain('splashscreen_logo');
  });
});
