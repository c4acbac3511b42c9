import { fireEvent } from '@testing-library/react-native';

import { createLogEntry } from '../../../test/fixtures/factories';
import { renderPhone } from '../../../test/harness/renderApps';

const okEntry = createLogEntry({
  deviceName: 'Floor lamp',
  message: { code: 'state', summary: { entityDomain: 'light', state: 'on', levelPct: 60 } },
});
const demoEntry = createLogEntry({ deviceName: 'Radio', result: 'demo' });
const failedEntry = createLogEntry({
  deviceName: 'Television',
  result: 'failed',
  message: { code: 'entity_unavailable' },
  at: '2027-01-07T12:00:00.000Z',
});
const offlineEntry = createLogEntry({
  deviceName: 'Tower fan',
  trigger: 'flick_up',
  result: 'offline',
  message: { code: 'hub_unreachable' },
});

function renderActivity(logEntries = [okEntry, demoEntry, offlineEntry, failedEntry]) {
  return renderPhone({ route: '/activity', logEntries });
}

describe('Activity', () => {
  it('explains an empty log', async () => {
    const { phone } = await renderActivity([]);

    expect(phone.getByText('No activity yet')).toBeOnTheScreen();
  });

  it.each([
    ['On · 60%', okEntry],
    ['Demo · Sent', demoEntry],
    ['Device unavailable', failedEntry],
    ['Hub unreachable', offlineEntry],
  ])('shows the result "%s"', async (expectedText, entry) => {
    const { phone } = await renderActivity([entry]);

    expect(phone.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows the hub's reason for a refusal as plain text", async () => {
    const message = { code: 'hub_rejected', detail: '{{x}} <b> is not valid' } as const;

    const { phone } = await renderActivity([{ ...failedEntry, message }]);

    expect(phone.getByText(message.detail)).toBeOnTheScreen();
  });

  it('names the trigger for screen readers', async () => {
    const { phone } = await renderActivity([offlineEntry]);

    expect(phone.getByLabelText('Flick up')).toBeOnTheScreen();
  });

  it('groups entries by day, newest first', async () => {
    const { phone } = await renderActivity([failedEntry, okEntry, demoEntry]);

    const texts = phone.getAllByText(/^(Today|Yesterday|Floor lamp|Radio|Television)$/);

    expect(texts.map((text) => text.props.children)).toEqual([
      'Today',
      'Floor lamp',
      'Radio',
      'Yesterday',
      'Television',
    ]);
  });

  it('keeps only failed and offline entries under Problems', async () => {
    const { phone } = await renderActivity();

    fireEvent.press(phone.getByRole('radio', { name: 'Problems' }));

    expect(phone.getAllByText(/^(Television|Tower fan)$/)).toHaveLength(2);
    expect(phone.queryByText(/^(Floor lamp|Radio)$/)).toBeNull();
  });

  it('says so when there are no problems', async () => {
    const { phone } = await renderActivity([okEntry]);

    fireEvent.press(phone.getByRole('radio', { name: 'Problems' }));

    expect(phone.getByText('No problems')).toBeOnTheScreen();
  });

  it('shows stored entries in the current language', async () => {
    const { phone } = await renderPhone({
      route: '/activity',
      logEntries: [offlineEntry],
      settings: { language: 'es' },
    });

    expect(phone.getByText('Hub inaccesible')).toBeOnTheScreen();
  });

  it('clears the log after a confirmation', async () => {
    const { phone, advanceTime, getLogEntries } = await renderActivity();

    fireEvent.press(phone.getByRole('button', { name: 'Clear activity' }));
    fireEvent.press(phone.getByRole('button', { name: 'Clear' }));
    await advanceTime(0);

    expect(getLogEntries()).toEqual([]);
  });
});
