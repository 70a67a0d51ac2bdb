import { parseDecimal } from './parseDecimal';

it.each([
  ['42', '.', '42'],
  ['  -12.5 ', '.', '-12.5'],
  ['12,5', ',', '12.5'],
  ['1,234', ',', '1.234'],
  ['12.5', ',', '12.5'],
  ['-.5', '.', '-0.5'],
  ['−7', ',', '-7'],
  ['١٢٫٥', '٫', '12.5'],
  ['４２', '.', '42'],
])('reads "%s" with the separator "%s" as %s', (text, separator, value) => {
  expect(parseDecimal(text, separator)).toEqual({ value });
});

it.each(['007', '12.50', '9007199254740993', '0.10000000000000000001'])(
  'keeps every digit of %s',
  (text) => {
    expect(parseDecimal(text, '.')).toEqual({ value: text });
  },
);

it.each([
  ['1,234', '.', 'This could mean 1234 or 1.234. Type the one you mean.'],
  ['1.234', ',', 'This could mean 1234 or 1,234. Type the one you mean.'],
])('names both readings of "%s" with the separator "%s"', (text, separator, errorMessage) => {
  expect(parseDecimal(text, separator)).toEqual({ errorMessage });
});

it.each(['1,234,567', '1,234.5', '1 234', '1’234', '12,34,567'])(
  'names the thousands separators of "%s"',
  (text) => {
    expect(parseDecimal(text, '.')).toEqual({
      errorMessage: 'Leave out the thousands separators, as in 1234567.5.',
    });
  },
);

it('names the separator of the locale if another one is typed', () => {
  expect(parseDecimal('12,5', '.')).toEqual({
    errorMessage: 'Use “.” before decimals, as in 12.5.',
  });
});

it.each(['abc', '12 kg', '$5', '1e3', '0x10', 'Infinity', '-', '.', '5.', '1.2.3', '2²', '1-2'])(
  'rejects "%s" as not a number',
  (text) => {
    expect(parseDecimal(text, '.')).toEqual({
      errorMessage: 'This isn’t a number. Use digits, as in 42 or -7.5.',
    });
  },
);
