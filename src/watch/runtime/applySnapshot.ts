import type { LinkMessageOf } from '../../core/link/linkMessages';
import { hasUnappliedReset, type Snapshot, type VersionedSnapshot } from '../../core/link/snapshot';
import { EMPTY_OUTBOX } from './outboxStore';
import { DEFAULT_PREFERENCES } from './preferencesStore';
import { SNAPSHOT_DOCUMENT_KEY } from './snapshotStore';
import { isTokenFor } from './tokenStore';
import type { WatchContext } from './watchContext';

/** Deletes the token when the snapshot has no hub, or has another connection. */
export async function deleteObsoleteToken({
  tokenStore,
  snapshotStore,
}: WatchContext): Promise<void> {
  const { hubToken, deleteToken } = tokenStore.getState();
  const { snapshot } = snapshotStore.getState();
  // hubToken is also null after a failed read, when the keystore can still hold a valid token.
  const isObsolete = hubToken ? !isTokenFor(hubToken, snapshot) : !snapshot?.hub;
  if (isObsolete) await deleteToken();
}

/** Returns whether snapshot holds a home that the phone has lost and the user has not deleted. */
export function needsHomeRecovery(
  snapshot: Snapshot,
  received: LinkMessageOf<'snapshot'>,
): boolean {
  if (received.isHomeSaved || snapshot.demoMode) return false;
  if (hasUnappliedReset(received.snapshot.resetId, snapshot.resetId)) return false;
  return Object.values(snapshot.home).some((records) => records.length > 0);
}

/** Applies received if its revision is higher, with any "Disconnect hub" or "Delete all data". */
export async function applySnapshot(
  context: WatchContext,
  received: VersionedSnapshot,
): Promise<void> {
  const { snapshot, version, saveSnapshot } = context.snapshotStore.getState();
  if (received.version.revision <= version.revision) return;

  if (snapshot && hasUnappliedReset(received.snapshot.resetId, snapshot.resetId)) {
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
