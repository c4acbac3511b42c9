import type { FileTransfer, TextFile } from '../../src/services/serviceTypes';

export function createFakeFileTransfer() {
  const sharedFiles: TextFile[] = [];
  let pickedText: string | null = null;
  const fileTransfer: FileTransfer = {
    async shareTextFile(file) {
      sharedFiles.push(file);
      return { ok: true };
    },
    deleteSharedFiles() {
      sharedFiles.length = 0;
      return { ok: true };
    },
    async pickTextFile(maxBytes) {
      if (pickedText === null) return { ok: false, errorCode: 'cancelled' };
      if (pickedText.length > maxBytes) return { ok: false, errorCode: 'too_large' };
      return { ok: true, fileName: 'picked.json', text: pickedText };
    },
  };
  return {
    ...fileTransfer,
    sharedFiles,
    /** Sets the content of the file that the picker returns; null cancels the picker. */
    setPickedText(text: string | null) {
      pickedText = text;
    },
  };
}
