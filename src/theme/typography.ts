import type { TextStyle } from 'react-native';

const LATIN_FONT_FAMILIES = {
  500: 'PlusJakartaSans_500Medium',
  700: 'PlusJakartaSans_700Bold',
  800: 'PlusJakartaSans_800ExtraBold',
};

const ARABIC_FONT_FAMILIES = {
  500: 'IBMPlexSansArabic_500Medium',
  700: 'IBMPlexSansArabic_700Bold',
  800: 'IBMPlexSansArabic_700Bold',
};

const ARABIC_LINE_HEIGHT_RATIO = 1.55;

const TYPE_SCALE = {
  figure: { fontSize: 32, lineHeight: 40, weight: 800, letterSpacing: -0.6 },
  tabTitle: { fontSize: 28, lineHeight: 36, weight: 800, letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, weight: 800, letterSpacing: -0.3 },
  section: { fontSize: 17, lineHeight: 23, weight: 700, letterSpacing: -0.1 },
  row: { fontSize: 15, lineHeight: 20, weight: 700, letterSpacing: 0 },
  input: { fontSize: 15, lineHeight: 21, weight: 500, letterSpacing: 0 },
  body: { fontSize: 14, lineHeight: 20, weight: 500, letterSpacing: 0 },
  label: { fontSize: 13, lineHeight: 18, weight: 700, letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 17, weight: 500, letterSpacing: 0 },
  badge: { fontSize: 12, lineHeight: 16, weight: 700, letterSpacing: 0 },
  tabLabel: { fontSize: 11, lineHeight: 15, weight: 700, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

export function getTextStyle(variant: TextVariant, isArabic: boolean): TextStyle {
  const { weight, ...metrics } = TYPE_SCALE[variant];
  if (!isArabic) return { ...metrics, fontFamily: LATIN_FONT_FAMILIES[weight] };

  // Letter spacing breaks the joins between Arabic letters.
  return {
    fontFamily: ARABIC_FONT_FAMILIES[weight],
    fontSize: metrics.fontSize,
    lineHeight: Math.round(metrics.fontSize * ARABIC_LINE_HEIGHT_RATIO),
  };
}

/** Headings start large, so they scale less than body text, as the platforms' own styles do. */
export function getMaxFontScale(variant: TextVariant): number {
  return TYPE_SCALE[variant].weight === 800 ? 1.4 : 2;
}
