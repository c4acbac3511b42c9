import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileTransfer } from './fileTransfer';

// jest-expo replaces the native module of expo-file-system with that package's in-memory one.
jest.mock('expo-document-picker');
jest.mock('expo-sharing');

afterEach(() => jest.restoreAllMocks());

const backup = { fileName: 'tino-backup.json', mimeType: 'application/json', text: '"Salón"' };

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

describe('shareTextFile', () => {
  it('shares a file with the given name, type and text', async () => {
    const result = await fileTransfer.shareTextFile(backup);

    expect(result).toEqual({ ok: true });
    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/tino-backup\.json$/), {
      mimeType: 'application/json',
    });
    expect(await getSharedFile().text()).toBe('"Salón"');
  });

  it('deletes the previous export', async () => {
    await fileTransfer.shareTextFile(backup);
    const previousFile = getSharedFile();

    await fileTransfer.shareTextFile({ ...backup, fileName: 'recording.csv' });

    expect(previousFile.exists).toBe(false);
  });

  it('reports a share sheet that fails to open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('SharingInProgressException'));

    const result = await fileTransfer.shareTextFile(backup);

    expect(result).toEqual({ ok: false, errorCode: 'share_failed' });
  });
});

describe('deleteSharedFiles', () => {
  beforeEach(() => fileTransfer.shareTextFile(backup));

  it('deletes the last export', () => {
    fileTransfer.deleteSharedFiles();

    expect(getSharedFile().exists).toBe(false);
  });

  it('succeeds when there is no export', () => {
    fileTransfer.deleteSharedFiles();

    expect(fileTransfer.deleteSharedFiles()).toEqual({ ok: true });
  });

  it('reports an export that cannot be deleted', () => {
    jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
      throw new Error('UnableToDeleteException');
    });

    expect(fileTransfer.deleteSharedFiles()).toEqual({ ok: false, errorCode: 'storage_failed' });
  });
});

describe('pickTextFile', () => {
  function offerDocument(text: string, reportedSize: number | undefined) {
    const file = new File(Paths.document, 'home.json');
    file.write(text);
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: file.uri, name: file.name, size: reportedSize, lastModified: 0 }],
    });
    return file;
  }

  it('returns the name and text of a file of exactly maxBytes', async () => {
    offerDocument('1234', 4);

    const result = await fileTransfer.pickTextFile(4);

    expect(result).toEqual({ ok: true, fileName: 'home.json', text: '1234' });
  });

  it('refuses a file above maxBytes without copying or reading it', async () => {
    offerDocument('12345', 5);
    const readText = jest.spyOn(File.prototype, 'text');

    const result = await fileTransfer.pickTextFile(4);

    expect(result).toEqual({ ok: false, errorCode: 'too_large' });
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
    expect(readText).not.toHaveBeenCalled();
  });

  it('refuses a file above maxBytes whose provider reports no size', async () => {
    offerDocument('12345', undefined);

    expect(await fileTransfer.pickTextFile(4)).toEqual({ ok: false, errorCode: 'too_large' });
  });

  it('reports a cancelled picker', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileTransfer.pickTextFile(4)).toEqual({ ok: false, errorCode: 'cancelled' });
  });

  it('reports a file that cannot be read', async () => {
    offerDocument('1234', 4).delete();

    expect(await fileTransfer.pickTextFile(4)).toEqual({ ok: false, errorCode: 'unreadable' });
  });
});
