import { listPersonSummaries } from '../../db/networkRepository';
import { createTestDatabase } from '../../test/createTestDatabase';
import { DATASET_SIZES, generateSnapshot } from './generateSnapshot';

const today = '2027-01-08';
const typicalOptions = { ...DATASET_SIZES.typical, today };

describe('generateSnapshot', () => {
  it('generates the requested row counts', () => {
    const { people, connections, entries } = generateSnapshot(typicalOptions);

    expect([people.length, connections.length, entries.length]).toEqual([500, 1500, 500]);
  });

  it('satisfies the database constraints', async () => {
    const database = await createTestDatabase(generateSnapshot(typicalOptions));

    expect(await listPersonSummaries(database)).toHaveLength(500);
  });

  it('generates equal data for equal seeds', () => {
    const options = { personCount: 30, connectionCount: 40, entryCount: 5, today, seed: 7 };

    expect(generateSnapshot(options)).toEqual(generateSnapshot(options));
  });

  it('generates different data for different seeds', () => {
    expect(generateSnapshot({ personCount: 3, today, seed: 1 })).not.toEqual(
      generateSnapshot({ personCount: 3, today, seed: 2 }),
    );
  });

  it('rejects a connectionCount above the number of pairs', () => {
    expect(() => generateSnapshot({ personCount: 3, connectionCount: 4, today })).toThrow(
      RangeError,
    );
  });
});
