import { DEFAULT_SETTINGS } from '../../core/model/settings';
import type { DocumentStorage } from '../../services/storage/documentStorage';
import { EMPTY_ACTIVITY } from './activityStore';
import { EMPTY_SAVED_HOME } from './homeStore';
import type { LinkContext } from './linkContext';
import type { SaveResult } from './saveResult';
import { SYNC_DOCUMENT_KEY } from './syncRecord';

async function resetStores(context: LinkContext, documents: DocumentStorage): Promise<SaveResult> {
  const tokenResult = await context.hubStore.getState().disconnectHub();
  const filesResult = context.services.files.deleteSharedFiles();
  const storageResult = documents.removeAllDocuments([SYNC_DOCUMENT_KEY]);
  if (!storageResult.ok) return storageResult;

  context.syncRecordStore.setState(({ isResetPending, watchReport }) => ({
    resetId: context.services.createId(),
    isResetPending: isResetPending || watchReport !== null,
    isAwaitingHub: false,
    watchReport: null,
  }));
  context.settingsStore.setState({ settings: DEFAULT_SETTINGS });
  context.settingsStore.getState().refreshLanguage();
  context.homeStore.setState(EMPTY_SAVED_HOME);
  context.demoStore.setState({ entities: [] });
  context.activityStore.setState(EMPTY_ACTIVITY);
  context.storageStore.setState({ problems: [] });
  return tokenResult.ok ? filesResult : tokenResult;
}

/** Wipes the phone's storage and keystore at once, and the watch's at the next contact. */
export async function deleteAllData(
  context: LinkContext,
  documents: DocumentStorage,
): Promise<SaveResult> {
  context.syncRecordStore.setState({ isResetRunning: true });
  const result = await resetStores(context, documents);
  context.syncRecordStore.setState({ isResetRunning: false });
  return result;
}
