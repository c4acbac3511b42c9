import { createHomeWithDevices } from '../../../test/fixtures/createHomeWithDevices';
import { createHome, createPosition, ROOM_ID } from '../../../test/fixtures/factories';
import { CAPTURE_DURATION_MS, pressButton } from '../../../test/harness/phoneInteractions';
import { renderApps, renderPhone, type RenderedApps } from '../../../test/harness/renderApps';

const route = `/rooms/${ROOM_ID}/directions`;
const home = createHomeWithDevices({ 'Floor lamp': {}, Television: {} });

async function captureHeadings({ aimAt }: RenderedApps, headingsDeg: number[]) {
  for (const headingDeg of headingsDeg) await aimAt({ headingDeg }, CAPTURE_DURATION_MS);
}

async function saveBearings(apps: RenderedApps) {
  await pressButton(apps, 'Save');
  return apps.getHome().devices.map((device) => device.bearingDeg);
}

describe('guided directions', () => {
  it('sets up a room with fitted zones in three taps', async () => {
    const apps = await renderApps({ home });

    await pressButton(apps, 'Set directions for Living room');
    await captureHeadings(apps, [60, 130]);
    await pressButton(apps, 'Fit zones');
    await pressButton(apps, 'Save');

    expect(apps.getHome().devices).toMatchObject([
      { bearingDeg: 60, zoneWidthDeg: 70 },
      { bearingDeg: 130, zoneWidthDeg: 70 },
    ]);
  });

  it('names the next device on the watch without a tap', async () => {
    const apps = await renderApps({ home, route });

    await captureHeadings(apps, [60]);

    expect(apps.watch.getByText('Television')).toBeOnTheScreen();
  });

  it('makes the first device the reference', async () => {
    const apps = await renderApps({ home, route });

    await captureHeadings(apps, [60, 130]);
    await pressButton(apps, 'Save');

    expect(apps.getHome().rooms).toMatchObject([
      { referenceHeadingDeg: 60, referenceName: 'Floor lamp' },
    ]);
  });

  it('leaves a skipped device without a direction', async () => {
    const apps = await renderApps({ home, route });

    await pressButton(apps, 'Skip');
    await captureHeadings(apps, [130]);

    expect(await saveBearings(apps)).toEqual([null, 130]);
  });

  it('resumes the sequence after Redo previous', async () => {
    const apps = await renderApps({ home, route });
    await captureHeadings(apps, [10]);

    await pressButton(apps, 'Redo previous');
    await captureHeadings(apps, [60, 130]);

    expect(await saveBearings(apps)).toEqual([60, 130]);
  });

  it('returns to the review after a redo from it', async () => {
    const apps = await renderApps({ home, route });
    await captureHeadings(apps, [10, 130]);

    await pressButton(apps, 'Redo Floor lamp');
    await captureHeadings(apps, [60]);

    expect(await saveBearings(apps)).toEqual([60, 130]);
  });

  it('offers an overhead zone in the review', async () => {
    const apps = await renderApps({ home, route });
    await apps.aimAt({ pitchDeg: 80 }, CAPTURE_DURATION_MS);
    await pressButton(apps, 'Skip');

    await pressButton(apps, 'Use tilt alone');
    await pressButton(apps, 'Save');

    expect(apps.getHome().devices[0]?.isOverhead).toBe(true);
  });

  it('stores the directions of another position on that position', async () => {
    const positions = [createPosition({ id: 'sofa' })];
    const apps = await renderApps({
      home: { ...home, positions },
      route: `${route}?positionId=sofa`,
    });

    await captureHeadings(apps, [60, 130]);

    expect(await saveBearings(apps)).toEqual([null, null]);
    expect(apps.getHome().positions[0]?.zonesByDeviceId).toMatchObject({
      'floor-lamp': { bearingDeg: 60 },
      television: { bearingDeg: 130 },
    });
  });

  it('asks before it discards captured directions', async () => {
    const apps = await renderApps({ home, route });
    await captureHeadings(apps, [60]);

    await pressButton(apps, 'Close');

    expect(apps.phone.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  it('reports an unreachable watch', async () => {
    const { phone } = await renderPhone({ home, route, peerState: 'out_of_reach' });

    expect(phone.getByText('Watch unreachable')).toBeOnTheScreen();
  });

  it('explains a room without an enabled device', async () => {
    const { phone } = await renderPhone({ home: createHome(), route });

    expect(phone.getByText('Nothing to point at')).toBeOnTheScreen();
  });
});
