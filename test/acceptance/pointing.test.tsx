import { createDevice, createHome } from '../fixtures/factories';
import { renderApps, type RenderedApps } from '../harness/renderApps';

async function holdHeading({ arm, advanceTime }: RenderedApps, headingDeg: number) {
  arm.setDirection({ headingDeg, pitchDeg: 0 });
  await advanceTime(400);
}

describe('4. Pointing', () => {
  const lamp = createDevice({ name: 'Floor lamp', bearingDeg: 90, zoneWidthDeg: 30 });

  it('engages the device at bearing 90 after 400 ms at heading 100', async () => {
    const apps = await renderApps({ home: createHome({ devices: [lamp] }) });

    await holdHeading(apps, 100);

    expect(apps.watch.getByTestId('live-face')).toHaveTextContent(/Floor lamp/);
  });

  it('shows "No device" after a turn to heading 110', async () => {
    const apps = await renderApps({ home: createHome({ devices: [lamp] }) });
    await holdHeading(apps, 100);

    await holdHeading(apps, 110);

    expect(apps.watch.getByTestId('live-face')).toHaveTextContent(/No device/);
  });
});

describe('5. Closest wins', () => {
  it('engages the device at bearing 100, not 80, at heading 95', async () => {
    const lamp = createDevice({ name: 'Floor lamp', bearingDeg: 80, zoneWidthDeg: 40 });
    const television = createDevice({ name: 'Television', bearingDeg: 100, zoneWidthDeg: 40 });
    const apps = await renderApps({ home: createHome({ devices: [lamp, television] }) });

    await holdHeading(apps, 95);

    expect(apps.watch.getByTestId('live-face')).toHaveTextContent(/Television/);
  });
});
