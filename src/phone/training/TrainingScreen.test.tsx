import { act } from '@testing-library/react-native';

import { createHome } from '../../../test/fixtures/factories';
import { pressButton } from '../../../test/harness/phoneInteractions';
import { renderApps, renderPhone } from '../../../test/harness/renderApps';
import {
  recordDoubleSnaps,
  recordGestures,
  recordNonSnaps,
  startRecording,
} from '../../../test/harness/trainingInteractions';
import { createProfile } from '../../../test/synthetic/syntheticTraining';

const trainedHome = createHome({ profiles: [createProfile('flick_up', { quality: 0.88 })] });

describe('the gesture list', () => {
  it('marks each gesture without a profile as Untrained', async () => {
    const { phone } = await renderPhone({ home: trainedHome, route: '/training' });

    expect(phone.getAllByText('Untrained')).toHaveLength(4);
  });

  it('shows the date and the quality of a profile', async () => {
    const { phone } = await renderPhone({ home: trainedHome, route: '/training' });

    expect(phone.getByRole('button', { name: /Flick up/ })).toHaveTextContent(/Trained Jan.*88%/);
  });
});

describe('recording', () => {
  it('counts each sample that the watch records', async () => {
    const apps = await renderApps({ route: '/train/rotate' });
    await startRecording(apps);

    await recordGestures(apps, 'rotate', 3);

    expect(apps.phone.getByRole('progressbar', { name: '3 of 8 recorded' })).toBeOnTheScreen();
  });

  it('asks for a clap after ten snaps', async () => {
    const apps = await renderApps({ route: '/train/snap' });
    await startRecording(apps);

    await recordGestures(apps, 'snap', 10);

    expect(apps.phone.getByRole('heading', { name: 'Clap' })).toBeOnTheScreen();
  });

  it('warns that snaps may be missed below 50 Hz', async () => {
    const apps = await renderApps({ route: '/train/snap', arm: { sampleRateHz: 25 } });

    await startRecording(apps);
    await apps.advanceTime(3_000);

    expect(apps.phone.getByText('Snaps may be missed')).toBeOnTheScreen();
  });

  it('reports a watch without sensors', async () => {
    const apps = await renderApps({ route: '/train/snap', sensorAvailability: 'none' });

    await startRecording(apps);

    expect(apps.phone.getByText('No motion sensors')).toBeOnTheScreen();
  });
});

describe('an interrupted recording', () => {
  async function renderPartialRecording() {
    const apps = await renderApps({ home: trainedHome, route: '/train/flick_up' });
    await startRecording(apps);
    await recordGestures(apps, 'flick_up', 7);
    return apps;
  }

  it('keeps the previous profile after Cancel', async () => {
    const apps = await renderPartialRecording();

    await pressButton(apps, 'Cancel');

    expect(apps.getHome()).toEqual(trainedHome);
  });

  it('keeps the previous profile after a timeout', async () => {
    const apps = await renderPartialRecording();

    await apps.advanceTime(61_000);

    expect(apps.phone.getByText('That took too long')).toBeOnTheScreen();
    expect(apps.getHome()).toEqual(trainedHome);
  });

  it('keeps the previous profile after a link loss', async () => {
    const apps = await renderPartialRecording();

    await act(async () => apps.link.setPeerState('out_of_reach'));
    await apps.advanceTime(5_000);

    expect(apps.phone.getByText('Connection to the watch lost')).toBeOnTheScreen();
    expect(apps.getHome()).toEqual(trainedHome);
  });
});

describe('the result', () => {
  it('saves a snap profile from ten snaps and ten other movements', async () => {
    const apps = await renderApps({ route: '/train/snap' });
    await startRecording(apps);
    await recordGestures(apps, 'snap', 10);
    await recordNonSnaps(apps, 10);

    await pressButton(apps, 'Save');

    expect(apps.getHome().profiles).toMatchObject([{ kind: 'snap' }]);
  });

  it('replaces the previous profile of the gesture on Save', async () => {
    const apps = await renderApps({ home: trainedHome, route: '/train/flick_up' });
    await startRecording(apps);
    await recordGestures(apps, 'flick_up', 8);

    await pressButton(apps, 'Save');

    expect(apps.getHome().profiles).toMatchObject([{ kind: 'flick_up', quality: 1 }]);
  });

  it('starts from no samples on Record again', async () => {
    const apps = await renderApps({ route: '/train/flick_down' });
    await startRecording(apps);
    await recordGestures(apps, 'flick_down', 8);

    await pressButton(apps, 'Record again');

    expect(apps.phone.getByRole('progressbar', { name: '0 of 8 recorded' })).toBeOnTheScreen();
  });

  it('warns when the quality is below 0.6', async () => {
    const apps = await renderApps({ route: '/train/double_snap' });
    await startRecording(apps);

    await recordDoubleSnaps(apps, Array(8).fill(300));

    expect(apps.phone.getByText('Detection may be unreliable')).toBeOnTheScreen();
  });

  it('offers Try again after fewer than six valid pairs', async () => {
    const apps = await renderApps({ route: '/train/double_snap' });
    await startRecording(apps);

    await recordDoubleSnaps(apps, Array(5).fill(300));
    await recordGestures(apps, 'snap', 3);

    expect(apps.phone.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

it('removes the profile when the user forgets a training', async () => {
  const apps = await renderPhone({ home: trainedHome, route: '/train/flick_up' });

  await pressButton(apps, 'Forget this training');
  await pressButton(apps, 'Forget');

  expect(apps.getHome().profiles).toEqual([]);
});
