import { TIMESTAMP } from '../../../test/fixtures/factories';
import { getLinkStatus } from './linkStatus';

const SYNCED_STATE = {
  peerStatus: { state: 'reachable', name: 'Pixel Watch 3' },
  appToUpdate: null,
  syncState: 'synced',
} as const;

it('reports an unreachable watch in place of a failed sync', () => {
  const peerStatus = { state: 'out_of_reach', name: 'Pixel Watch 3' } as const;

  const status = getLinkStatus({ ...SYNCED_STATE, peerStatus, syncState: 'failed' }, TIMESTAMP);

  expect(status).toBe('out_of_reach');
});

it('reports a version mismatch in place of a failed sync', () => {
  const status = getLinkStatus(
    { ...SYNCED_STATE, appToUpdate: 'watch', syncState: 'failed' },
    null,
  );

  expect(status).toBe('update_watch');
});

it.each([
  [null, 'never_synced'],
  [TIMESTAMP, 'failed'],
])('reports an unanswered sync with lastSyncAt %s as %s', (lastSyncAt, expected) => {
  expect(getLinkStatus({ ...SYNCED_STATE, syncState: 'failed' }, lastSyncAt)).toBe(expected);
});
