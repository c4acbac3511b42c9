import { createHome, createPosition, createRoom, ROOM_ID } from '../../../test/fixtures/factories';
import { createLinkedRuntimes } from '../../../test/runtime/linkedRuntimes';

async function createWatch(referenceHeadingDeg: number | null) {
  const apps = createLinkedRuntimes();
  const home = createHome({
    rooms: [createRoom({ referenceHeadingDeg })],
    positions: [createPosition({ id: 'sofa', referenceHeadingDeg: 200 })],
  });
  apps.phone.runtime.homeStore.getState().updateHome(() => home);
  await apps.settleMessages();
  return apps.watch;
}

it.each([
  [90, 110, 20],
  [10, 350, -20],
  [0, 5, 5],
])(
  'turns reference %i and measurement %i into offset %i',
  async (referenceDeg, measuredDeg, expectedDeg) => {
    const { runtime } = await createWatch(referenceDeg);

    runtime.saveAlignment(ROOM_ID, null, measuredDeg);

    expect(runtime.getHeadingOffsetDeg(ROOM_ID, null)).toBe(expectedDeg);
  },
);

it('keeps the offset at 0 in a room without a reference', async () => {
  const { runtime } = await createWatch(null);

  runtime.saveAlignment(ROOM_ID, null, 110);

  expect(runtime.getHeadingOffsetDeg(ROOM_ID, null)).toBe(0);
});

it('measures a position against its own reference', async () => {
  const { runtime } = await createWatch(90);

  runtime.saveAlignment(ROOM_ID, 'sofa', 215);

  expect(runtime.getHeadingOffsetDeg(ROOM_ID, 'sofa')).toBe(15);
});

it('keeps the offset over a restart', async () => {
  const watch = await createWatch(90);
  watch.runtime.saveAlignment(ROOM_ID, null, 110);

  watch.restartProcess();

  expect(watch.runtime.getHeadingOffsetDeg(ROOM_ID, null)).toBe(20);
});
