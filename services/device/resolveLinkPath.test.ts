import * as Linking from 'expo-linking';

import { resolveLinkPath } from './resolveLinkPath';

jest.mock('expo-linking', () => ({ clearInitialURL: jest.fn(), getLinkingURL: jest.fn() }));

const linking = jest.mocked(Linking);
const MOUNT_EVENT = { path: 'kithmap:///', initial: true };

beforeEach(() => {
  linking.getLinkingURL.mockReturnValue('kithmap://people');
  linking.clearInitialURL.mockImplementation(() => linking.getLinkingURL.mockReturnValue(null));
});

it('opens a link that arrived before the router mounted', () => {
  expect(resolveLinkPath(MOUNT_EVENT)).toBe('kithmap://people');
});

it('passes on a link that arrives while the router is mounted', () => {
  expect(resolveLinkPath({ path: 'kithmap://journal', initial: false })).toBe('kithmap://journal');
});

it.each([true, false])('does not reopen a link that was routed with initial %s', (initial) => {
  resolveLinkPath({ path: 'kithmap://people', initial });

  expect(resolveLinkPath(MOUNT_EVENT)).toBe('kithmap:///');
});
