import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceClock } from './advanceClock';

export async function pushRoute(path: string) {
  act(() => router.push(path));
  await advanceClock();
}
