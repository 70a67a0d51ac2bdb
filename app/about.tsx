import type { ReactNode } from 'react';

import { AboutScreen } from '../components/about/AboutScreen';

export default function AboutRoute(): ReactNode {
  return <AboutScreen />;
}
