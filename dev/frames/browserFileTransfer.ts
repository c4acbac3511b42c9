import type { FileTransfer } from '../../src/services/serviceTypes';

function selectFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** A download stands in for the share sheet, and a file input for the document picker. */
export const browserFileTransfer: FileTransfer = {
  async shareTextFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    return { ok: true };
  },
  // A download leaves no copy in the app's storage.
  deleteSharedFiles: () => ({ ok: true }),
  async pickTextFile(maxBytes) {
    const file = await selectFile();
    if (!file) return { ok: false, errorCode: 'cancelled' };
    if (file.size > maxBytes) return { ok: false, errorCode: 'too_large' };
    return { ok: true, fileName: file.name, text: await file.text() };
  },
};
