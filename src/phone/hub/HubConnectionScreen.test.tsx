import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDevice, createHome } from '../../../test/fixtures/factories';
import { TEST_HUB_CREDENTIALS } from '../../../test/harness/createTestHub';
import { pressButton } from '../../../test/harness/phoneInteractions';
import { renderPhone, type RenderedApps } from '../../../test/harness/renderApps';

const ADDRESS = '192.168.1.20:8123';

const renderNewConnection = () => renderPhone({ mode: 'none', route: '/hub' });
const getConnection = (apps: RenderedApps) => apps.phoneRuntime.hubStore.getState().connection;

function fillForm({ address = ADDRESS, token = TEST_HUB_CREDENTIALS.token } = {}) {
  fireEvent.changeText(screen.getByLabelText('Hub address'), address);
  fireEvent.changeText(screen.getByLabelText('Access token'), token);
}

describe('a new connection', () => {
  it.each([
    [{ address: 'ftp://x' }, /must start with http/],
    [{ address: 'https://user:secret@ha.example' }, /Remove the user name and password/],
    [{ token: ' ' }, 'Enter an access token.'],
  ])('refuses %j without a request', async (fields, expectedMessage) => {
    const apps = await renderNewConnection();
    fillForm(fields);

    await pressButton(apps, 'Test');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(apps.hub.requests).toEqual([]);
  });

  it('shows OK when the test passes', async () => {
    const apps = await renderNewConnection();
    fillForm({ address: ` ${ADDRESS}/lovelace/0 ` });

    await pressButton(apps, 'Test');

    expect(screen.getByText('OK')).toBeOnTheScreen();
  });

  it('saves the normalized address when the test passes', async () => {
    const apps = await renderNewConnection();
    fillForm({ address: ` ${ADDRESS}/lovelace/0 ` });

    await pressButton(apps, 'Test');

    expect(getConnection(apps)?.baseUrl).toBe(`http://${ADDRESS}`);
  });

  it('cleans a pasted token', async () => {
    const apps = await renderNewConnection();
    fillForm({ token: '' });
    apps.phoneServices.clipboard.text = ` Bearer ${TEST_HUB_CREDENTIALS.token}\n`;

    await pressButton(apps, 'Paste');
    await pressButton(apps, 'Test');

    expect(screen.getByText('OK')).toBeOnTheScreen();
  });

  it('says so when there is nothing to paste', async () => {
    const apps = await renderNewConnection();

    await pressButton(apps, 'Paste');

    expect(screen.getByText(/Nothing to paste/)).toBeOnTheScreen();
  });

  it.each([
    ['unauthorized', 'Unauthorized', /refused this token/],
    ['forbidden', 'Unauthorized', /ip_bans\.yaml/],
    ['unexpected_response', 'Unreachable', /login page/],
    ['bad_request', 'Unreachable', /trusted_proxies/],
    ['not_found', 'Unreachable', /isn’t there/],
    ['bad_gateway', 'Unreachable', /proxy can’t reach/],
    ['redirected', 'Unreachable', /redirects/],
    ['unreachable', 'Unreachable', /name didn’t answer/],
  ] as const)('refuses %s as %s, with its own advice', async (errorCode, outcome, advice) => {
    const apps = await renderNewConnection();
    apps.hub.setFailure(errorCode);
    fillForm({ address: 'homeassistant.local' });

    await pressButton(apps, 'Test');

    expect(screen.getByText(outcome)).toBeOnTheScreen();
    expect(screen.getByText(advice)).toBeOnTheScreen();
    expect(getConnection(apps)).toBeNull();
  });

  it('disables Test while a test runs', async () => {
    const apps = await renderNewConnection();
    apps.hub.setFailure('timeout');
    fillForm();

    await pressButton(apps, 'Test');

    expect(screen.getByRole('button', { name: 'Test' })).toBeDisabled();
  });

  it('reports a keystore failure', async () => {
    const apps = await renderNewConnection();
    jest.spyOn(apps.phoneServices.secureStorage, 'setSecret').mockRejectedValue(new Error());
    fillForm();

    await pressButton(apps, 'Test');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('continues to Device Import', async () => {
    const apps = await renderNewConnection();
    fillForm();
    await pressButton(apps, 'Test');

    await pressButton(apps, 'Continue');

    expect(screen.getByRole('checkbox', { name: 'Floor lamp' })).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    const apps = await renderNewConnection();
    fillForm();

    await pressButton(apps, 'Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('continues to Relink when connecting ends a demo with devices', async () => {
    const home = createHome({ devices: [createDevice()] });
    const apps = await renderPhone({ mode: 'demo', home, route: '/hub' });
    fillForm();
    await pressButton(apps, 'Test');

    await pressButton(apps, 'Continue');

    expect(screen.getByRole('button', { name: 'Relink 1 device' })).toBeOnTheScreen();
  });
});

describe('a saved connection', () => {
  it('is paused in demo mode', async () => {
    const { phoneRuntime } = await renderPhone({ route: '/hub' });

    await act(async () => phoneRuntime.enterDemoMode());

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('keeps the age of its last check current', async () => {
    const { advanceTime } = await renderPhone({ route: '/hub' });

    await advanceTime(61_000);

    expect(screen.getByText(/1 min ago/)).toBeOnTheScreen();
  });

  it('is tested with the saved token', async () => {
    const apps = await renderPhone({ route: '/hub' });

    await pressButton(apps, 'Test');

    expect(screen.getByText('OK')).toBeOnTheScreen();
  });

  it('does not send the saved token to a changed address', async () => {
    const apps = await renderPhone({ route: '/hub' });
    const requestCount = apps.hub.requests.length;
    fillForm({ address: 'https://other.example', token: '' });

    await pressButton(apps, 'Test');

    expect(screen.getByText(/enter the token again/)).toBeOnTheScreen();
    expect(apps.hub.requests).toHaveLength(requestCount);
  });

  it('is kept when a new token is refused', async () => {
    const apps = await renderPhone({ route: '/hub' });
    const savedConnection = getConnection(apps);
    fillForm({ token: 'wrong' });

    await pressButton(apps, 'Test');

    expect(getConnection(apps)).toBe(savedConnection);
  });
});
