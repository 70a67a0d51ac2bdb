import { OversizedBackupError } from '../domain/backup/errors';
import { buildBackupText } from '../test/buildBackupText';
import { readBackup } from './readBackup';

const BYTES_IN_64_MIB = 67_108_864;

function buildPickedFile({ text = buildBackupText(), byteCount = 1000 }) {
  return { byteCount, readText: jest.fn(async () => text), deleteCopy: jest.fn() };
}

it('reads a file of exactly 64 MiB', async () => {
  const backup = await readBackup(buildPickedFile({ byteCount: BYTES_IN_64_MIB }));

  expect(backup.snapshot.people).toHaveLength(2);
});

it('refuses a larger file without reading it', async () => {
  const file = buildPickedFile({ byteCount: BYTES_IN_64_MIB + 1 });

  await expect(readBackup(file)).rejects.toThrow(OversizedBackupError);

  expect(file.readText).not.toHaveBeenCalled();
});

it.each([
  ['a valid', {}],
  ['an invalid', { text: 'name,phone' }],
  ['an oversized', { byteCount: BYTES_IN_64_MIB + 1 }],
])('deletes the copy of %s file', async (_kind, overrides) => {
  const file = buildPickedFile(overrides);

  await Promise.allSettled([readBackup(file)]);

  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});
