import { createConfiguredHome } from '../../dev/simulator/configuredHome';
import { test } from './screenshotTest';

test('connecting a hub', async ({ simulator, capturePhone }) => {
  const { phone, hub } = simulator;
  const addressField = phone.getByLabel('Hub address');
  const tokenField = phone.getByLabel('Access token');
  const testButton = phone.getByRole('button', { name: 'Test' });
  await simulator.openApps({ mode: 'none', route: '/hub' });
  await addressField.waitFor();
  await capturePhone('hub-empty');

  await addressField.fill('ftp://homeassistant.local');
  await testButton.click();
  await capturePhone('hub-invalid-fields');

  await addressField.fill('homeassistant.local:8123');
  await tokenField.fill('a-wrong-token');
  await capturePhone('hub-local-name');

  await addressField.fill(hub.baseUrl);
  await testButton.click();
  await phone.getByText('Unauthorized').waitFor();
  await capturePhone('hub-unauthorized');

  hub.setFault('login_page');
  await tokenField.fill(hub.token);
  await testButton.click();
  await phone.getByText('Unreachable').waitFor();
  await capturePhone('hub-unreachable');

  hub.setFault('none');
  await testButton.click();
  await phone.getByRole('button', { name: 'Continue' }).waitFor();
  await capturePhone('hub-ok');
});

test('editing a saved hub', async ({ simulator, capturePhone }) => {
  const { phone, hub, page } = simulator;
  const addressField = phone.getByLabel('Hub address');
  const testButton = phone.getByRole('button', { name: 'Test' });
  await simulator.openApps({ home: createConfiguredHome(), route: '/hub' });
  await addressField.waitFor();
  await capturePhone('hub-saved');

  await addressField.fill('https://ha.example');
  await testButton.click();
  await capturePhone('hub-address-changed');

  // A real request would time out before every variant is captured.
  await page.evaluate(() => {
    const { hubStore } = window.simulator.appStore.getState().phone!.runtime;
    hubStore.setState({ checkHub: () => new Promise(() => undefined) });
  });
  await addressField.fill(hub.baseUrl);
  await testButton.click();
  await capturePhone('hub-testing');
});
