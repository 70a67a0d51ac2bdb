import { createArticulationReport } from './createArticulationReport';
import { createClusterReport } from './createClusterReport';
import { createDisconnectedGroupReport } from './createDisconnectedGroupReport';
import { createIsolatedReport } from './createIsolatedReport';
import { createLeafReport } from './createLeafReport';
import { createOverdueReport } from './createOverdueReport';

/** In display order. A key is also the route parameter of the report's full list. */
export const REPORT_FACTORIES = {
  overdue: createOverdueReport,
  clusters: createClusterReport,
  articulation: createArticulationReport,
  isolated: createIsolatedReport,
  leaves: createLeafReport,
  groups: createDisconnectedGroupReport,
};

export type ReportKind = keyof typeof REPORT_FACTORIES;

export const REPORT_KINDS = Object.keys(REPORT_FACTORIES) as ReportKind[];
