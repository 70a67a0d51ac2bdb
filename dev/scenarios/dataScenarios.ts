import { createLongTextSnapshot } from '../datasets/createLongTextSnapshot';
import { createSampleSnapshot } from '../datasets/createSampleSnapshot';
import { DATASET_SIZES, generateSnapshot } from '../datasets/generateSnapshot';
import type { Scenario } from './scenario';

export const dataScenarios: Record<string, Scenario> = {
  sample: { createSnapshot: createSampleSnapshot },
  empty: {},
  typical: { createSnapshot: (today) => generateSnapshot({ ...DATASET_SIZES.typical, today }) },
  large: { createSnapshot: (today) => generateSnapshot({ ...DATASET_SIZES.large, today }) },
  unlinked: {
    createSnapshot: (today) => generateSnapshot({ personCount: 300, maxGroupCount: 12, today }),
  },
  'long-text': { createSnapshot: createLongTextSnapshot },
};
