import type { VersionedSnapshot } from '../../core/link/snapshot';
import { EMPTY_OUTBOX } from './outboxStore';
import { DEFAULT_PREFERENCES } from './preferencesStore';
import { SNAPSHOT_DOCUMENT_KEY } from './snapshotStore';
import { isTokenFor } from './tokenStore';
import type { WatchContext } from './watchContext';

/** Deletes whatever the keystore holds, unless it is the token of the snapshot's connection. */
export async function deleteObsoleteToken({
  tokenStore,
  snapshotStore,
}: WatchContext): Promise<void> {
  const { hubToken, deleteToken } = tokenStore.getState();
  if (!hubToken || !isTokenFor(hubToken, snapshotStore.getState().snapshot)) await deleteToken();
}

/** Applies received unless it is late. It also carries out a Disconnect or a Delete all data. */
export async function applySnapshot(
  context: WatchContext,
  received: VersionedSnapshot,
): Promise<void> {
  const { snapshot, version, saveSnapshot } = context.snapshotStore.getState();
  if (received.version.revision <= version.revision) return;

  const { resetId } = received.snapshot;
  if (snapshot && resetId !== null && resetId !== snapshot.resetId) {
    // The old snapshot is replaced last, so a process killed here repeats the deletion.
    if (!context.documents.removeAllDocuments([SNAPSHOT_DOCUMENT_KEY]).ok) return;
    context.preferencesStore.setState({ preferences: DEFAULT_PREFERENCES });
    context.outboxStore.setState(EMPTY_OUTBOX);
    context.snapshotStore.setState({ hasUnreadableData: false });
    context.observationStore.setState({ reachableBaseUrl: null });
  }
  saveSnapshot(received);
  await deleteObsoleteToken(context);
}
