import { act, renderHook } from '@testing-library/react-native';

import { MS_PER_DAY } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { emitAppStateChange } from '../../test/emitAppStateChange';
import { TodayProvider } from './TodayProvider';

function renderToday(localTime: string) {
  jest.setSystemTime(new Date(localTime));
  return renderHook(useToday, { wrapper: TodayProvider }).result;
}

it.each([
  [59_999, '2027-01-08'],
  [60_000, '2027-01-09'],
])('is, %i ms after 23:59 on 2027-01-08, %s', (elapsedMs, expectedDate) => {
  const today = renderToday('2027-01-08T23:59');

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(today.current).toBe(expectedDate);
});

it('updates again at the following midnight', () => {
  const today = renderToday('2027-01-08T12:00');

  act(() => jest.advanceTimersByTime(MS_PER_DAY));
  act(() => jest.advanceTimersByTime(MS_PER_DAY));

  expect(today.current).toBe('2027-01-10');
});

it('updates on foreground although no timer ran in the background', async () => {
  const today = renderToday('2027-01-08T12:00');

  jest.setSystemTime(new Date('2027-01-11T08:00'));
  await emitAppStateChange('active');

  expect(today.current).toBe('2027-01-11');
});
