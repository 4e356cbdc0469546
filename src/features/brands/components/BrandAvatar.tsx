import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Brand } from '@/api/types';
import { AppText } from '@/components/AppText';
import { layout, radius, useAppTheme } from '@/theme';

import { getBrandColor, getBrandInitials } from '../utils/brandAppearance';

interface Props {
  brand: Brand;
  size?: number;
}

/** Shows the brand's initials until its logo has loaded. */
export function BrandAvatar({ brand, size = 42 }: Props): ReactNode {
  const { colors } = useAppTheme();
  const [hasLogo, setHasLogo] = useState(false);
  const backgroundColor = hasLogo ? colors.logoBackground : getBrandColor(brand.id);

  return (
    <View
      aria-hidden
      style={[layout.centered, styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      <AppText
        variant="row"
        color="onDark"
        allowFontScaling={false}
        style={{ fontSize: size / 3.1 }}
      >
        {getBrandInitials(brand.name)}
      </AppText>
      {brand.logoUrl ? (
        <Image
          source={brand.logoUrl}
          contentFit="contain"
          style={styles.logo}
          onLoad={() => setHasLogo(true)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radius.full, overflow: 'hidden' },
  logo: { position: 'absolute', width: '76%', height: '76%' },
});
