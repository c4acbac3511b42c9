import type { SimulatorDriver } from '../support/simulatorDriver';

/** Pauses the clock inside the watch's second of stillness; the next capture resumes it. */
export async function pauseDuringMeasurement({ page }: SimulatorDriver) {
  await page.waitForFunction(() => {
    const phoneFrame = document.querySelector<HTMLIFrameElement>('iframe[name="phone"]');
    const isRecording = phoneFrame?.contentDocument?.body.textContent?.includes('Hold still');
    if (isRecording) {
      const { clock } = window.simulator;
      clock.startTimer(() => clock.setPaused(true), 200);
    }
    return isRecording;
  });
  await page.waitForTimeout(1_000);
}

/** Pauses inside the page, because a state that lasts a second can end during a round trip. */
export async function pauseAtWatchText({ page }: SimulatorDriver, text: string) {
  await page.waitForFunction((expectedText) => {
    const frame = document.querySelector<HTMLIFrameElement>('iframe[name="watch"]');
    const hasText = frame?.contentDocument?.body.innerText.includes(expectedText) ?? false;
    if (hasText) window.simulator.clock.setPaused(true);
    return hasText;
  }, text);
}
