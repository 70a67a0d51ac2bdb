import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { textByUri } from '../../test/fakeFileSystem';
import { isExternalActivityRunning } from '../externalActivity';
import { backupFileService } from './backupFileService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../test/fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  return reactNative;
});

const FILE = { name: 'backup.json', text: '{"people":[]}' };
const PICKED_URI = 'file:///cache/DocumentPicker/copy';

beforeEach(() => textByUri.clear());
afterEach(() => jest.restoreAllMocks());

describe('shareFile', () => {
  it('writes the file to the cache', async () => {
    await backupFileService.shareFile(FILE);

    expect([...textByUri]).toEqual([['file:///cache/Exports/backup.json', '{"people":[]}']]);
  });

  it('overwrites an export of the same day', async () => {
    await backupFileService.shareFile(FILE);

    await backupFileService.shareFile({ ...FILE, text: '{}' });

    expect([...textByUri.values()]).toEqual(['{}']);
  });

  it('shares the cached file as JSON', async () => {
    await backupFileService.shareFile(FILE);

    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/Exports/backup.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
      dialogTitle: 'Save your backup',
    });
  });

  it('opens the share sheet as an external activity', async () => {
    let wasActivityRunning = false;
    jest.mocked(shareAsync).mockImplementationOnce(async () => {
      wasActivityRunning = isExternalActivityRunning();
    });

    await backupFileService.shareFile(FILE);

    expect(wasActivityRunning).toBe(true);
  });
});

describe('saveFileToDirectory', () => {
  it('writes the file to the picked directory', async () => {
    jest
      .mocked(Directory.pickDirectoryAsync)
      .mockResolvedValue(new Directory('content://documents'));

    await backupFileService.saveFileToDirectory?.(FILE);

    expect([...textByUri]).toEqual([['content://documents/backup.json', '{"people":[]}']]);
  });

  it('resolves to false if the user cancels', async () => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

    expect(await backupFileService.saveFileToDirectory?.(FILE)).toBe(false);
  });

  it('leaves no file if the write fails', async () => {
    jest
      .mocked(Directory.pickDirectoryAsync)
      .mockResolvedValue(new Directory('content://documents'));
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await expect(backupFileService.saveFileToDirectory?.(FILE)).rejects.toThrow('ENOSPC');

    expect([...textByUri]).toEqual([]);
  });
});

describe('pickFile', () => {
  beforeEach(() => {
    textByUri.set(PICKED_URI, '"Zoë"');
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: PICKED_URI, name: 'attachment', lastModified: 0 }],
    });
  });

  it('asks for a cached copy of a file of any type', async () => {
    await backupFileService.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('measures the copy if the picker reports no size', async () => {
    expect((await backupFileService.pickFile())?.byteCount).toBe(6);
  });

  it('reads the copy', async () => {
    const file = await backupFileService.pickFile();

    expect(await file?.readText()).toBe('"Zoë"');
  });

  it('deletes the copy on request', async () => {
    const file = await backupFileService.pickFile();

    file?.deleteCopy();

    expect([...textByUri]).toEqual([]);
  });

  it('resolves to null if the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await backupFileService.pickFile()).toBeNull();
  });
});

describe('deleteCachedFiles', () => {
  it('deletes only exports and picked copies', async () => {
    await backupFileService.shareFile(FILE);
    textByUri.set(PICKED_URI, '{}');
    textByUri.set('file:///cache/font.ttf', '');

    await backupFileService.deleteCachedFiles();

    expect([...textByUri.keys()]).toEqual(['file:///cache/font.ttf']);
  });

  it('deletes the copy that iOS makes of a picked file', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    textByUri.set('file:///container/tmp/app.kithmap-Inbox/backup.json', '{}');
    textByUri.set('file:///container/tmp/other.tmp', '');

    await backupFileService.deleteCachedFiles();

    expect([...textByUri.keys()]).toEqual(['file:///container/tmp/other.tmp']);
  });
});
