import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from './components/shell/AppProviders';
import type { Services } from './services/services';

type Props = { services: Services };

const routeContext = require.context('./app', true, /\.tsx$/);

export function App({ services }: Props): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
