import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderPhone } from '../../test/harness/renderApps';
import { resetToRooms } from './common/resetToRooms';

function pressButton(name: string) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

describe('navigation', () => {
  it.each(['Training', 'Activity', 'Settings'])('opens the %s tab', async (name) => {
    await renderPhone();

    await fireEventAsync.press(screen.getByRole('tab', { name }));

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('leads from an unknown route to Rooms', async () => {
    await renderPhone({ route: '/no-such-screen' });

    await pressButton('Go to Rooms');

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
    await renderPhone({ route: '/rooms/new' });
    await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Studio');
    await act(async () => router.back());
  }

  it('keeps the draft after "Keep editing"', async () => {
    await leaveEditedRoom();

    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Studio')).toBeOnTheScreen();
  });

  it('completes the navigation after "Discard"', async () => {
    await leaveEditedRoom();

    await pressButton('Discard');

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
    await renderPhone({ phoneStorage: { home: CORRUPT_DOCUMENT } });

    await pressButton('Continue without it');
    await pressButton('Continue');

    expect(screen.getByText('No rooms yet')).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  /** Returns a function that removes the cause of the error. */
  async function causeRenderError() {
    const { syncStore } = (await renderPhone()).phoneRuntime;
    const { peerStatus } = syncStore.getState();
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await act(async () => syncStore.setState({ peerStatus: undefined }));
    return () => syncStore.setState({ peerStatus });
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('replaces a screen that throws', async () => {
    await causeRenderError();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('renders the app again after "Try again"', async () => {
    const removeCause = await causeRenderError();
    removeCause();

    await pressButton('Try again');

    expect(screen.getByText('No rooms yet')).toBeOnTheScreen();
  });
});
