import { toAsciiDigits } from '../toAsciiDigits';

/** Captures the sign, integer digits, separator and fraction digits. */
const DECIMAL = /^(-?)(?=.)(\d*)(?:([.,٫])(\d+))?$/;
/** A number whose only separator could also be a thousands separator. */
const ONE_DIGIT_GROUP = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_DIGITS = /^-?\d{1,3}(?:[.,٬'’\s]\d{2,3})*[.,٬'’\s]\d{3}(?:[.,٫]\d+)?$/;

/**
 * Converts typed `text` to a decimal string such as "-12.50". It never passes through a float, so
 * every digit is kept.
 */
export function parseDecimal(
  text: string,
  decimalSeparator: string,
): { value: string } | { errorMessage: string } {
  const normalizedText = toAsciiDigits(text.trim()).replace('−', '-');
  const match = DECIMAL.exec(normalizedText);
  if (match === null) {
    return {
      errorMessage: GROUPED_DIGITS.test(normalizedText)
        ? `Leave out the thousands separators, as in 1234567${decimalSeparator}5.`
        : `This isn’t a number. Use digits, as in 42 or -7${decimalSeparator}5.`,
    };
  }

  const [, sign, integerDigits, separator, fractionDigits] = match;
  const integerPart = sign + (integerDigits || '0');
  if (separator === undefined) return { value: integerPart };

  const value = `${integerPart}.${fractionDigits}`;
  if (separator === decimalSeparator) return { value };

  const localizedText = integerPart + decimalSeparator + fractionDigits;
  if (ONE_DIGIT_GROUP.test(normalizedText)) {
    return {
      errorMessage: `This could mean ${integerPart}${fractionDigits} or ${localizedText}. Type the one you mean.`,
    };
  }
  // Some Android keypads offer a period as their only separator, whatever the locale.
  if (separator === '.') return { value };
  return { errorMessage: `Use “${decimalSeparator}” before decimals, as in ${localizedText}.` };
}
