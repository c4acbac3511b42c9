import { act, fireEvent, screen } from '@testing-library/react-native';

import { ROOM_ID } from '../../test/fixtures/factories';
import { LAMP, LIVE_HOME } from '../../test/fixtures/liveHome';
import { pressButton } from '../../test/harness/phoneInteractions';
import { renderPhone } from '../../test/harness/renderApps';

/** Delivers both presses before the next render, as when the JavaScript thread is busy. */
async function pressTwice(name: string) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

describe('a double tap', () => {
  it('on a room opens its editor once', async () => {
    const apps = await renderPhone({ home: LIVE_HOME });

    await pressTwice('Living room, 3 devices');
    await pressButton(apps, 'Back');

    expect(screen.getByRole('tab', { name: 'Rooms' })).toBeOnTheScreen();
  });

  it('on Save closes one screen', async () => {
    const apps = await renderPhone({ home: LIVE_HOME, route: `/rooms/${ROOM_ID}` });
    await apps.openRoute(`/devices/${LAMP.id}`);

    await pressTwice('Save');

    expect(screen.getByRole('button', { name: 'Delete room' })).toBeOnTheScreen();
  });
});
