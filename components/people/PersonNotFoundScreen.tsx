import type { ReactNode } from 'react';

import { NotFoundScreen } from '../ui/NotFoundScreen';

export function PersonNotFoundScreen(): ReactNode {
  return (
    <NotFoundScreen
      title="This person isn’t on your map"
      message="They may have been deleted since this link was made."
    />
  );
}
