import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  getMaxFontScale,
  getTextStyle,
  useAppTheme,
  type ColorName,
  type TextVariant,
} from '@/theme';
import { hasArabicLetters, isolateText } from '@/utils/bidi';

interface Props extends TextProps {
  children: string;
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  children,
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: Props): ReactNode {
  const { colors, isRtl } = useAppTheme();
  const isArabic = hasArabicLetters(children);

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        getTextStyle(variant, isArabic),
        // React Native reads "left" as the start edge of the layout.
        { color: colors[color], textAlign: 'left', writingDirection: isRtl ? 'rtl' : 'ltr' },
        style,
      ]}
    >
      {isArabic === isRtl ? children : isolateText(children)}
    </Text>
  );
}
