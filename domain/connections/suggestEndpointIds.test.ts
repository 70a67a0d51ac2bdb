import { buildTestGraph } from '../../test/builders';
import { suggestEndpointIds } from './suggestEndpointIds';

const PEOPLE = [
  { id: 'a', groupIds: ['work'] },
  { id: 'b', groupIds: ['club', 'work'] },
  { id: 'c', groupIds: ['club'] },
];

it('returns the other members of the person’s groups', () => {
  expect(suggestEndpointIds(buildTestGraph(PEOPLE), 'a')).toEqual(['b']);
});

it('omits a member who is already connected', () => {
  expect(suggestEndpointIds(buildTestGraph(PEOPLE, [['a', 'b']]), 'b')).toEqual(['c']);
});

it('returns no ids for an unknown personId', () => {
  expect(suggestEndpointIds(buildTestGraph(PEOPLE), '')).toEqual([]);
});
