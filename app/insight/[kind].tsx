import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReportScreen } from '../../components/insights/ReportScreen';
import { REPORT_KINDS } from '../../components/insights/reports/reportFactories';
import NotFoundRoute from '../+not-found';

export default function ReportRoute(): ReactNode {
  const params = useLocalSearchParams<{ kind: string }>();
  const kind = REPORT_KINDS.find((candidate) => candidate === params.kind);
  return kind ? <ReportScreen kind={kind} /> : <NotFoundRoute />;
}
