import type { ReactNode } from 'react';

import { NotFoundScreen } from '../components/ui/NotFoundScreen';

export default function NotFoundRoute(): ReactNode {
  return (
    <NotFoundScreen
      title="This link leads nowhere"
      message="It may be out of date. Your people and entries are where you left them."
    />
  );
}
