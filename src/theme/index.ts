export { AppThemeProvider, useAppTheme } from './AppThemeProvider';
export { brandColors, tones, type ColorName, type Tone } from './colors';
export { layout } from './layout';
export { radius } from './radius';
export { shadows } from './shadows';
export { SCREEN_MARGIN, spacing, TOUCH_TARGET_SIZE } from './spacing';
export { getMaxFontScale, getTextStyle, type TextVariant } from './typography';
