import * as flagModule from 'country-flag-icons/string/3x2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import { Icon } from './Icon';

const SVG_BY_COUNTRY_CODE: Record<string, string | undefined> = flagModule;

interface Props {
  countryCode: string;
  width?: number;
}

export function Flag({ countryCode, width = 18 }: Props): ReactNode {
  const { colors } = useAppTheme();
  const svg = SVG_BY_COUNTRY_CODE[countryCode];
  const height = (width * 2) / 3;
  if (!svg) return <Icon name="flag-outline" size={height} />;

  return (
    <View aria-hidden style={[styles.flag, { borderColor: colors.outline }]}>
      <SvgXml xml={svg} width={width} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { borderWidth: StyleSheet.hairlineWidth, borderRadius: 3, overflow: 'hidden' },
});
