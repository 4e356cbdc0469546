import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Centre } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { layout, radius } from '@/theme';

import { CentreBadges } from './CentreBadges';
import { CentreLocation } from './CentreLocation';

interface Props {
  centre: Centre;
  artworkSize: number;
  trailing?: ReactNode;
}

export function CentreSummary({ centre, artworkSize, trailing }: Props): ReactNode {
  return (
    <View style={layout.row}>
      <Artwork
        hashKey={centre.id}
        style={{ width: artworkSize, height: artworkSize, borderRadius: radius.control }}
      />
      <View style={layout.textColumn}>
        <AppText variant="row">{centre.name}</AppText>
        <CentreLocation centre={centre} />
        <CentreBadges centre={centre} />
      </View>
      {trailing}
    </View>
  );
}
