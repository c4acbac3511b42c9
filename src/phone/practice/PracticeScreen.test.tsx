import { act } from '@testing-library/react-native';

import { LIVE_HOME } from '../../../test/fixtures/liveHome';
import { pressButton } from '../../../test/harness/phoneInteractions';
import { renderApps } from '../../../test/harness/renderApps';
import { parseRecordingCsv } from '../../core/recording/parseRecordingCsv';

async function renderPractice(headingDeg = 90) {
  const apps = await renderApps({ home: LIVE_HOME, route: '/practice' });
  await apps.aimAt({ headingDeg }, 1_500);
  return apps;
}

it('names the device that a snap would have acted on', async () => {
  const apps = await renderPractice();

  await apps.performGesture('snap');

  expect(apps.phone.getByText('Counted for Floor lamp')).toBeOnTheScreen();
});

it('sends no service call to the hub', async () => {
  const apps = await renderPractice();

  await apps.performGesture('snap');

  expect(apps.hub.listServiceCalls()).toEqual([]);
});

it('explains a snap below the threshold', async () => {
  const apps = await renderPractice();

  await apps.performGesture('snap', { peakAcceleration: 7 });

  expect(apps.phone.getByText('Too soft')).toBeOnTheScreen();
});

it('explains a snap outside every zone', async () => {
  const apps = await renderPractice(67);

  await apps.performGesture('snap');

  expect(apps.phone.getByText('8° left of Floor lamp')).toBeOnTheScreen();
});

it('shares a CSV that the replay parser reads', async () => {
  const apps = await renderPractice();
  await apps.performGesture('snap');

  await pressButton(apps, 'Share recording');

  const [sharedFile] = apps.phoneServices.files.sharedFiles;
  expect(parseRecordingCsv(sharedFile.text).ok).toBe(true);
});

it('says why the recording cannot be shared while the watch is out of reach', async () => {
  const apps = await renderPractice();
  await apps.performGesture('snap');
  await act(async () => apps.link.setPeerState('out_of_reach'));

  await pressButton(apps, 'Share recording');

  expect(apps.phone.getByText(/The recording is on the watch/)).toBeOnTheScreen();
});
