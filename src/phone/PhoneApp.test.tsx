import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '../../test/harness/phoneInteractions';
import { renderPhone } from '../../test/harness/renderApps';
import { resetToRooms } from './common/resetToRooms';

describe('navigation', () => {
  it.each(['Training', 'Activity', 'Settings'])('opens the %s tab', async (name) => {
    await renderPhone();

    await fireEventAsync.press(screen.getByRole('tab', { name }));

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('leads from an unknown route to Rooms', async () => {
    const apps = await renderPhone({ route: '/no-such-screen' });

    await pressButton(apps, 'Go to Rooms');

    expect(screen.getByRole('tab', { name: 'Rooms' })).toBeSelected();
  });

  it('resets to Rooms from a screen above another tab', async () => {
    const { openRoute } = await renderPhone({ route: '/settings' });
    await openRoute('/about');

    await act(async () => resetToRooms());

    expect(screen.getByRole('tab', { name: 'Rooms' })).toBeSelected();
  });

  it('removes Welcome from the history when resetting to Rooms', async () => {
    const { phoneRuntime } = await renderPhone({ mode: 'none', route: '/hub' });
    await act(async () => phoneRuntime.enterDemoMode());

    await act(async () => resetToRooms());

    expect(router.canGoBack()).toBe(false);
  });
});

describe('unsaved changes', () => {
  async function leaveEditedRoom() {
    const apps = await renderPhone({ route: '/rooms/new' });
    await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Studio');
    await act(async () => router.back());
    return apps;
  }

  it('keeps the draft after "Keep editing"', async () => {
    const apps = await leaveEditedRoom();

    await pressButton(apps, 'Keep editing');

    expect(screen.getByDisplayValue('Studio')).toBeOnTheScreen();
  });

  it('completes the navigation after "Discard"', async () => {
    const apps = await leaveEditedRoom();

    await pressButton(apps, 'Discard');

    expect(screen.getByText('No rooms yet')).toBeOnTheScreen();
  });
});

describe('unreadable storage', () => {
  const CORRUPT_DOCUMENT = '{"schemaVersion":1,"da';

  it.each([
    [CORRUPT_DOCUMENT, 'Some saved data can’t be read'],
    ['{"schemaVersion":99,"data":{}}', 'Update Tino to continue'],
  ])('reports the document %s as "%s"', async (home, name) => {
    await renderPhone({ phoneStorage: { home } });

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('opens Rooms after the user continues without the data', async () => {
    const apps = await renderPhone({ phoneStorage: { home: CORRUPT_DOCUMENT } });

    await pressButton(apps, 'Continue without it');
    await pressButton(apps, 'Continue');

    expect(screen.getByText('No rooms yet')).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  async function causeRenderError() {
    const apps = await renderPhone();
    const { syncStore } = apps.phoneRuntime;
    const { peerStatus } = syncStore.getState();
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await act(async () => syncStore.setState({ peerStatus: undefined }));
    return { apps, removeCause: () => syncStore.setState({ peerStatus }) };
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('replaces a screen that throws', async () => {
    await causeRenderError();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('renders the app again after "Try again"', async () => {
    const { apps, removeCause } = await causeRenderError();
    removeCause();

    await pressButton(apps, 'Try again');

    expect(screen.getByText('No rooms yet')).toBeOnTheScreen();
  });
});
