import { fireEventAsync } from '@testing-library/react-native';

import { renderPhone } from '../../../test/harness/renderApps';

it('is the first screen of a fresh install', async () => {
  const { phone } = await renderPhone({ mode: 'none' });

  expect(phone.getByRole('heading', { name: 'Tino' })).toBeOnTheScreen();
});

it('follows the system language', async () => {
  const { phone } = await renderPhone({ mode: 'none', systemLocales: ['es-MX'] });

  expect(phone.getByRole('button', { name: 'Probar la demo' })).toBeOnTheScreen();
});

it('opens Hub Connection from "Connect hub"', async () => {
  const { phone } = await renderPhone({ mode: 'none' });

  await fireEventAsync.press(phone.getByRole('button', { name: 'Connect hub' }));

  expect(phone.getByLabelText('Hub address')).toBeOnTheScreen();
});

it('opens Rooms in demo mode from "Try demo"', async () => {
  const { phone, phoneRuntime } = await renderPhone({ mode: 'none' });

  await fireEventAsync.press(phone.getByRole('button', { name: 'Try demo' }));

  expect(phone.getByRole('tab', { name: 'Rooms' })).toBeSelected();
  expect(phoneRuntime.settingsStore.getState().settings.demoMode).toBe(true);
});

it('redirects to Rooms once a hub is connected', async () => {
  const { phone } = await renderPhone({ route: '/welcome' });

  expect(phone.getByRole('tab', { name: 'Rooms' })).toBeSelected();
});
