import { colors, fonts } from './theme';

/** Past `fullWidthCount` lines thin out and fade, so a dense map does not become a solid mass. */
export const lineStyles = {
  dimmed: {
    color: colors.textPrimary,
    opacity: 0.1,
    minOpacity: 0.04,
    width: 1,
    fullWidthCount: 100,
  },
  normal: {
    color: colors.textPrimary,
    opacity: 0.32,
    minOpacity: 0.2,
    width: 1.1,
    fullWidthCount: 130,
  },
  highlighted: {
    color: colors.accent,
    opacity: 0.95,
    minOpacity: 0.4,
    width: 1.7,
    fullWidthCount: 8,
  },
} as const;

export const dotStyle = {
  strokeWidth: 1.5,
  dimmedOpacity: 0.24,
  /** The glow's radius, as a multiple of the dot's. */
  glowRatio: 2.5,
  glowOpacity: 0.42,
  /** The ring's radius is this multiple of the dot's, plus `ringGap`. */
  ringRatio: 1.35,
  ringGap: 2.5,
  ringWidth: 1.5,
  selectedScale: 1.25,
} as const;

export const arrowStyle = { length: 6.5, halfWidth: 3.8, gap: 5, opacityRatio: 1.9 } as const;

export const tintStyle = {
  opacity: 0.36,
  /** The tint's radius, as a multiple of the radius that the group's members occupy. */
  radiusRatio: 1.7,
  minAspectRatio: 0.7,
  /** A region with a larger radius on screen fades, or its tint would wash out the whole view. */
  maxFullRadius: 60,
} as const;

/** In points, at a text scale of 1. */
export const labelMetrics = {
  name: { fontSize: 13, height: 15.5, letterSpacing: 0, paddingX: 2, maxWidth: 140 },
  link: { fontSize: 11, height: 19, letterSpacing: 0, paddingX: 7, maxWidth: 124 },
  group: { fontSize: 11, height: 21, letterSpacing: 2, paddingX: 7, maxWidth: 190 },
} as const;

export const nameStyles = {
  dimmed: { color: '#85817C', fontFamily: fonts.sans },
  normal: { color: colors.textPrimary, fontFamily: fonts.sansMedium },
  highlighted: { color: colors.textPrimary, fontFamily: fonts.sansSemiBold },
} as const;

/** Drawn behind a label that lines or dots would otherwise run through. */
export const LABEL_BACKING_COLOR = 'rgba(14, 13, 16, 0.72)';

export const DOT_SPRING = { mass: 1, stiffness: 320, damping: 20 } as const;
