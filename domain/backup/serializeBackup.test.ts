import { buildFullSnapshot } from '../../test/buildFullSnapshot';
import { exceedsSizeLimit, serializeBackup } from './serializeBackup';

describe('serializeBackup', () => {
  it.each([0, 23])('names the file after the local date at hour %i', (hour) => {
    const { name } = serializeBackup(buildFullSnapshot(), new Date(2027, 2, 10, hour, 30));

    expect(name).toBe('kithmap-backup-2027-03-10.json');
  });

  it('writes the version, the time in UTC and every table', () => {
    const { text } = serializeBackup(buildFullSnapshot(), new Date('2027-03-10T00:30:00+13:00'));

    expect(JSON.parse(text)).toEqual({
      schemaVersion: 1,
      exportedAt: '2027-03-09T11:30:00.000Z',
      ...buildFullSnapshot(),
    });
  });
});

describe('exceedsSizeLimit', () => {
  const textOf64MiB = 'é'.repeat(32 * 1024 * 1024);

  it('accepts exactly 64 MiB of UTF-8', () => {
    expect(exceedsSizeLimit({ name: 'backup.json', text: textOf64MiB })).toBe(false);
  });

  it('reports one byte more', () => {
    expect(exceedsSizeLimit({ name: 'backup.json', text: `${textOf64MiB} ` })).toBe(true);
  });
});
