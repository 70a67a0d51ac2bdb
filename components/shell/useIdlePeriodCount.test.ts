import { act, renderHook } from '@testing-library/react-native';

import { useIdlePeriodCount } from './useIdlePeriodCount';

function runIdlePeriod() {
  const requests = jest.mocked(requestIdleCallback).mock.calls.splice(0);
  const deadline = { didTimeout: false, timeRemaining: () => 50 };
  act(() => requests.forEach(([callback]) => callback(deadline)));
}

it.each([
  { periodCount: 0, expectedCount: 0 },
  { periodCount: 1, expectedCount: 1 },
  { periodCount: 3, expectedCount: 2 },
])(
  'returns $expectedCount of at most 2 after $periodCount idle periods',
  ({ periodCount, expectedCount }) => {
    globalThis.requestIdleCallback = jest.fn();
    const { result } = renderHook(() => useIdlePeriodCount(2));

    for (let index = 0; index < periodCount; index++) runIdlePeriod();

    expect(result.current).toBe(expectedCount);
  },
);
