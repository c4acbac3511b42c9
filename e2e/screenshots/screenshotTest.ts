import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import type { Controls } from '../../dev/simulator/controls';
import { LANGUAGES, type Settings } from '../../src/core/model/settings';
import type { SimulatorDriver } from '../support/simulatorDriver';
import { test as simulatorTest } from '../support/simulatorTest';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 450;
/** Matches the names of the variants to capture; the default matches all. */
const VARIANT_PATTERN = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

type AppName = 'phone' | 'watch';

interface Variant {
  name: string;
  settings: Partial<Settings>;
  controls: Partial<Controls>;
}

const VARIANTS: Record<AppName, Variant[]> = {
  phone: (['390x844', '360x640'] as const).flatMap((phoneSize) =>
    (['dark', 'light'] as const).flatMap((appearance) =>
      LANGUAGES.map((language) => ({
        name: `${appearance}-${language}-${phoneSize}`,
        settings: { appearance, language },
        controls: { phoneSize },
      })),
    ),
  ),
  watch: (['227', '192'] as const).flatMap((watchSize) =>
    LANGUAGES.map((language) => ({
      name: `watch-${language}-${watchSize}`,
      settings: { language },
      controls: { watchSize },
    })),
  ),
};

/** One variant per theme is checked with axe. */
const AUDITED_VARIANT_NAMES = ['dark-en-390x844', 'light-es-390x844', 'watch-en-227'];

async function applyVariant(simulator: SimulatorDriver, variant: Omit<Variant, 'name'>) {
  await simulator.setControls(variant.controls);
  await simulator.page.evaluate((settings) => {
    const { phone, watch } = window.simulator.appStore.getState();
    phone!.runtime.settingsStore.getState().updateSettings(settings);
    // A watch that is out of reach receives no sync, so its language is set directly.
    const { language } = phone!.runtime.settingsStore.getState();
    const { snapshot } = watch!.runtime.snapshotStore.getState();
    if (snapshot) watch!.runtime.snapshotStore.setState({ snapshot: { ...snapshot, language } });
  }, variant.settings);
  await simulator.page.waitForTimeout(LAYOUT_DELAY_MS);
}

function getCurrentVariant(simulator: SimulatorDriver) {
  return simulator.page.evaluate(() => {
    const { appStore, controlStore } = window.simulator;
    const { appearance, language } = appStore
      .getState()
      .phone!.runtime.settingsStore.getState().settings;
    const { phoneSize, watchSize } = controlStore.getState();
    return { settings: { appearance, language }, controls: { phoneSize, watchSize } };
  });
}

async function listSeriousViolations(simulator: SimulatorDriver, frameSelector: string) {
  const { violations } = await new AxeBuilder({ page: simulator.page })
    .include([frameSelector, 'body'])
    // react-native-web removes the role of a modal that another modal covers.
    .exclude([frameSelector, '[aria-modal]:not([role])'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

async function captureVariants(simulator: SimulatorDriver, appName: AppName, stateName: string) {
  const frameSelector = `iframe[name="${appName}"]`;
  await simulator.setPaused(true);
  const originalVariant = await getCurrentVariant(simulator);
  for (const variant of VARIANTS[appName].filter(({ name }) => VARIANT_PATTERN.test(name))) {
    await applyVariant(simulator, variant);
    await simulator.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant.name, `${stateName}.png`),
      clip: (await simulator.page.locator(frameSelector).boundingBox())!,
    });
    if (AUDITED_VARIANT_NAMES.includes(variant.name)) {
      const violations = await listSeriousViolations(simulator, frameSelector);
      expect.soft(violations, `axe: ${variant.name}/${stateName}`).toEqual([]);
    }
  }
  await applyVariant(simulator, originalVariant);
  await simulator.setPaused(false);
}

type CaptureState = (stateName: string) => Promise<void>;

/** Each capture pauses the apps' clock and writes screenshots/<variant>/<stateName>.png. */
export const test = simulatorTest.extend<{
  capturePhone: CaptureState;
  captureWatch: CaptureState;
}>({
  capturePhone: ({ simulator }, runTest) =>
    runTest((stateName) => captureVariants(simulator, 'phone', stateName)),
  captureWatch: ({ simulator }, runTest) =>
    runTest((stateName) => captureVariants(simulator, 'watch', stateName)),
});
