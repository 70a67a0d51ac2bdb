import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { excludeDirectoryFromBackups } from '../../modules/ios-support';
import { textByUri } from '../../test/fakeFileSystem';
import { databaseService } from './databaseService';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fakeFileSystem'));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/SQLite',
  openDatabaseAsync: jest.fn(),
}));
jest.mock('../../modules/ios-support');

const closeAsync = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  textByUri.clear();
  jest.mocked(openDatabaseAsync).mockImplementation(async (name) => {
    const uri = `file:///SQLite/${name}`;
    textByUri.set(uri, textByUri.get(uri) ?? 'new');
    return { closeAsync } as unknown as SQLiteDatabase;
  });
});

describe('openConnection', () => {
  it('opens a connection that shares no handle', async () => {
    await databaseService.openConnection();

    expect(openDatabaseAsync).toHaveBeenCalledWith('kithmap.db', { useNewConnection: true });
  });

  it('excludes the database directory from system backups', async () => {
    await databaseService.openConnection();

    expect(excludeDirectoryFromBackups).toHaveBeenCalledWith('/SQLite');
  });

  it('creates no database if the exclusion fails', async () => {
    jest.mocked(excludeDirectoryFromBackups).mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(databaseService.openConnection()).rejects.toThrow('ENOSPC');

    expect(openDatabaseAsync).not.toHaveBeenCalled();
  });
});

describe('replaceDamagedDatabase', () => {
  const DAMAGED_FILES = {
    'file:///SQLite/kithmap.db': 'damaged',
    'file:///SQLite/kithmap.db-wal': 'log',
    'file:///SQLite/kithmap.db-shm': 'index',
  };

  function failToPopulate() {
    return Promise.reject(new Error('database or disk is full'));
  }

  beforeEach(() => {
    jest.setSystemTime(1234);
    Object.entries(DAMAGED_FILES).forEach(([uri, text]) => textByUri.set(uri, text));
  });

  it('keeps the damaged files under another name', async () => {
    await databaseService.replaceDamagedDatabase(async () => undefined);

    expect(Object.fromEntries(textByUri)).toEqual({
      'file:///SQLite/kithmap.db': 'new',
      'file:///SQLite/kithmap-damaged-1234.db': 'damaged',
      'file:///SQLite/kithmap-damaged-1234.db-wal': 'log',
      'file:///SQLite/kithmap-damaged-1234.db-shm': 'index',
    });
  });

  it('discards what an interrupted attempt left', async () => {
    textByUri.set('file:///SQLite/kithmap-staging.db', 'partial');

    await databaseService.replaceDamagedDatabase(async () => undefined);

    expect(textByUri.get('file:///SQLite/kithmap.db')).toBe('new');
  });

  it('leaves the damaged files in place if populate rejects', async () => {
    await expect(databaseService.replaceDamagedDatabase(failToPopulate)).rejects.toThrow('full');

    expect(Object.fromEntries(textByUri)).toMatchObject(DAMAGED_FILES);
  });

  it('closes the new connection if populate rejects', async () => {
    await expect(databaseService.replaceDamagedDatabase(failToPopulate)).rejects.toThrow('full');

    expect(closeAsync).toHaveBeenCalledTimes(1);
  });
});
