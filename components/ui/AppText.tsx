import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { colors, fonts } from '../../constants/theme';

type TextVariant = keyof typeof textStyles;

type Props = TextProps & {
  variant?: TextVariant;
  color?: string;
  align?: keyof typeof alignmentStyles;
};

/** Titles are large already; at 200% they would leave no room for the content. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.35,
  heading: 1.5,
  subtitle: 1.5,
  label: 1.6,
  button: 1.5,
};

export function AppText({
  variant = 'body',
  color,
  align = 'left',
  style,
  ...textProps
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[textStyles[variant], alignmentStyles[align], color !== undefined && { color }, style]}
      {...textProps}
    />
  );
}

const alignmentStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

function createSerifStyle(fontSize: number, lineHeight: number): TextStyle {
  return {
    fontFamily: fonts.serif,
    fontSize,
    lineHeight,
    fontVariant: ['lining-nums'],
    color: colors.textPrimary,
    // Cormorant's final "f" overhangs its advance width by 0.131 em and would be clipped.
    paddingRight: Math.ceil(fontSize * 0.131),
  };
}

export const textStyles = StyleSheet.create({
  display: createSerifStyle(38, 44),
  title: createSerifStyle(28, 34),
  heading: createSerifStyle(22, 28),
  subtitle: { ...createSerifStyle(19, 24), fontFamily: fonts.serifItalic, color: colors.accent },
  body: { fontFamily: fonts.sans, fontSize: 15, lineHeight: 22, color: colors.textPrimary },
  bodyStrong: {
    fontFamily: fonts.sansMedium,
    fontSize: 16,
    lineHeight: 22,
    color: colors.textPrimary,
  },
  input: { fontFamily: fonts.sans, fontSize: 16, color: colors.textPrimary },
  caption: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18, color: colors.textTertiary },
  captionStrong: {
    fontFamily: fonts.sansMedium,
    fontSize: 13,
    lineHeight: 18,
    color: colors.textPrimary,
  },
  label: {
    fontFamily: fonts.sansSemiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 2,
    textTransform: 'uppercase',
    color: colors.accent,
  },
  button: {
    fontFamily: fonts.sansSemiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
    color: colors.accent,
  },
});
