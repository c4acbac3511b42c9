import { fireEvent } from '@testing-library/react-native';

import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { createDevice, createHome, createRoom, ROOM_ID } from '../fixtures/factories';
import { renderApps, type RenderedApps } from '../harness/renderApps';

const lamp = createDevice({ id: 'lamp', name: 'Lámpara', entityId: 'light.floor_lamp' });
const home = createHome({ rooms: [createRoom({ name: 'Sala' })], devices: [lamp] });

function listStrings(table: object): string[] {
  return Object.values(table).flatMap((value) =>
    typeof value === 'string' ? [value] : listStrings(value),
  );
}

const englishStrings = new Set(listStrings(en));
const spanishStrings = new Set(listStrings(es));

/** Returns each language whose table alone contains one of the texts on screen. */
function listVisibleLanguages(screen: RenderedApps['phone']) {
  const texts: string[] = screen.getAllByText(/./).map((element) => element.props.children);
  const languages = texts
    .filter((text) => englishStrings.has(text) !== spanishStrings.has(text))
    .map((text) => (spanishStrings.has(text) ? 'es' : `en: ${text}`));
  return [...new Set(languages)];
}

async function renderInSpanish() {
  const apps = await renderApps({ home, hub: { entities: [], areas: [] }, route: '/settings' });
  fireEvent.press(apps.phone.getByRole('radio', { name: 'Español' }));
  await apps.advanceTime(0);
  return apps;
}

describe('10. Spanish', () => {
  it.each([
    '/',
    '/training',
    '/activity',
    '/settings',
    '/hub',
    '/import',
    '/relink',
    '/unassigned',
    `/rooms/${ROOM_ID}`,
    `/rooms/${ROOM_ID}/directions`,
    '/devices/lamp',
    '/devices/lamp/actions',
    '/train/snap',
    '/practice',
    '/watch-link',
    '/backup',
    '/about',
  ])('shows only Spanish labels at %s', async (route) => {
    const apps = await renderInSpanish();

    await apps.openRoute(route);

    expect(listVisibleLanguages(apps.phone)).toEqual(['es']);
  });

  it("shows only Spanish labels on the watch's Live screen", async () => {
    const apps = await renderInSpanish();

    expect(listVisibleLanguages(apps.watch)).toEqual(['es']);
  });

  it("shows only Spanish labels in the watch's Room Picker", async () => {
    const apps = await renderInSpanish();

    fireEvent.press(apps.watch.getByRole('button', { name: /^Sala/ }));
    await apps.advanceTime(0);

    expect(listVisibleLanguages(apps.watch)).toEqual(['es']);
  });

  it("shows only Spanish labels on the watch's Capture screen", async () => {
    const apps = await renderInSpanish();

    await apps.openRoute(`/rooms/${ROOM_ID}/directions`);

    expect(listVisibleLanguages(apps.watch)).toEqual(['es']);
  });
});
