import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedQuery } from './useDebouncedQuery';

beforeEach(() => jest.useFakeTimers());

it('shows typed text before it becomes the query', () => {
  const { result } = renderHook(useDebouncedQuery);

  act(() => result.current.handleChangeText('har'));

  expect(result.current).toMatchObject({ typedText: 'har', query: '' });
});

it('updates the query once typing pauses', () => {
  const { result } = renderHook(useDebouncedQuery);
  act(() => result.current.handleChangeText('har'));

  act(() => jest.runAllTimers());

  expect(result.current.query).toBe('har');
});

it('replaces a pending query without a delay', () => {
  const { result } = renderHook(useDebouncedQuery);
  act(() => result.current.handleChangeText('har'));

  act(() => result.current.replaceQuery('Acme'));

  expect(result.current).toMatchObject({ typedText: 'Acme', query: 'Acme' });
});
