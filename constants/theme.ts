export const colors = {
  background: '#0A0A0F',
  backgroundHighlight: '#17130F',
  surface: '#14131A',
  surfaceRaised: '#1B1A22',
  surfaceAccent: '#1C181C',
  divider: 'rgba(255, 255, 255, 0.08)',
  border: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  transparent: 'transparent',

  accent: '#E6B47A',
  accentBorder: 'rgba(230, 180, 122, 0.5)',
  accentDivider: 'rgba(230, 180, 122, 0.28)',
  accentFill: '#281F19',
  accentTrack: '#7A5F42',
  onAccent: '#14100B',

  textPrimary: '#F0EDE8',
  textSecondary: '#BFB8AB',
  textTertiary: '#A39B8B',

  dangerText: '#F07A7A',
  dangerFill: '#B43A3A',
  dangerSurface: 'rgba(240, 122, 122, 0.1)',
  onDanger: '#FFFFFF',

  switchTrack: '#3A3942',
} as const;

/** `radius` differs per closeness so that color is never the only signal. */
export const closenessStyles = {
  5: { fill: '#237A4B', stroke: '#4FB57E', text: '#FFFFFF', radius: 13, label: 'Very close' },
  4: { fill: '#62C98A', stroke: '#A9E8C1', text: '#0A0A0F', radius: 11.5, label: 'Close' },
  3: { fill: '#EDD65E', stroke: '#F7ECA8', text: '#0A0A0F', radius: 10, label: 'Friendly' },
  2: { fill: '#EF8A3A', stroke: '#F8BE8D', text: '#0A0A0F', radius: 9, label: 'Acquainted' },
  1: { fill: '#8D8C98', stroke: '#BDBCC6', text: '#0A0A0F', radius: 8, label: 'Distant' },
} as const;

export const groupColors = [
  { color: '#86BDDC', label: 'Sky' },
  { color: '#C1AAD8', label: 'Lilac' },
  { color: '#E39AA6', label: 'Rose' },
  { color: '#8FD3CF', label: 'Aqua' },
  { color: '#9AA5EC', label: 'Periwinkle' },
  { color: '#DA9AD2', label: 'Orchid' },
  { color: '#CDB5A4', label: 'Sand' },
  { color: '#6FA3B4', label: 'Slate' },
] as const;

/** One family per weight: Android falls back to the system font when `fontWeight` is set. */
export const fonts = {
  serif: 'CormorantGaramond_600SemiBold',
  serifItalic: 'CormorantGaramond_500Medium_Italic',
  sans: 'DMSans_400Regular',
  sansMedium: 'DMSans_500Medium',
  sansSemiBold: 'DMSans_600SemiBold',
} as const;

export const spacing = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = { swatch: 3, input: 12, card: 16, sheet: 24, pill: 999 } as const;

export const durations = { fast: 150, normal: 250, slow: 400 } as const;

export const sizes = { touchTarget: 44, control: 48, icon: 22, iconSmall: 16 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const shadows = {
  accentGlow: '0 0 18px rgba(230, 180, 122, 0.3)',
  indicatorGlow: '0 1px 8px rgba(230, 180, 122, 0.7)',
  elevated: '0 0 32px rgba(0, 0, 0, 0.6)',
} as const;
