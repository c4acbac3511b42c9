import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer, TextFile } from '../serviceTypes';

const EXPORT_DIRECTORY_NAME = 'export';

function deleteExportDirectory(): void {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (exportDirectory.exists) exportDirectory.delete();
}

/**
 * Returns the URI of a cache copy of the file. The receiving app can read the copy after the share
 * sheet has closed, so it stays until the next export or deleteSharedFiles.
 */
function writeExportFile({ fileName, text }: TextFile): string {
  deleteExportDirectory();
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  exportDirectory.create();
  const file = new File(exportDirectory, fileName);
  file.write(text);
  return file.uri;
}

export const fileTransfer: FileTransfer = {
  async shareTextFile(file) {
    try {
      await shareAsync(writeExportFile(file), { mimeType: file.mimeType });
      return { ok: true };
    } catch {
      return { ok: false, errorCode: 'share_failed' };
    }
  },

  deleteSharedFiles() {
    try {
      deleteExportDirectory();
      return { ok: true };
    } catch {
      return { ok: false, errorCode: 'storage_failed' };
    }
  },

  async pickTextFile(maxBytes) {
    try {
      // No MIME type filter: mail and chat apps relabel JSON. A cache copy would read any size.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (!asset) return { ok: false, errorCode: 'cancelled' };
      if ((asset.size ?? 0) > maxBytes) return { ok: false, errorCode: 'too_large' };
      const text = await new File(asset.uri).text();
      // A document provider can omit the size. A UTF-16 code unit takes at least one byte.
      if (text.length > maxBytes) return { ok: false, errorCode: 'too_large' };
      return { ok: true, fileName: asset.name, text };
    } catch {
      return { ok: false, errorCode: 'unreadable' };
    }
  },
};
