import { render, screen } from '@testing-library/react-native';

import { ChunkedText } from './ChunkedText';

const PARAGRAPH = 'x'.repeat(1500);

it.each([
  ['no blank line', '\n', PARAGRAPH],
  ['a blank line', '\n\n', `${PARAGRAPH}\n\u00a0`],
])('shows %s between chunks that are separated by %j', (_description, separator, expectedText) => {
  render(<ChunkedText text={PARAGRAPH + separator + PARAGRAPH} />);

  const texts = screen.getAllByText(/x/).map((element) => element.props.children);

  expect(texts).toEqual([expectedText, PARAGRAPH]);
});
