import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Centre } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { useFeedText } from '@/features/catalogue/hooks/useFeedText';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';

import { CentreLocation } from './CentreLocation';
import { DistanceBadge } from './DistanceBadge';

export function CentreHeading({ centre }: { centre: Centre }): ReactNode {
  const { t } = useLocalization();
  const { translateText } = useFeedText();

  return (
    <View style={layout.tightStack}>
      <View>
        <AppText role="heading" variant="title">
          {centre.name}
        </AppText>
        <CentreLocation centre={centre} isDetailed />
      </View>
      <View style={layout.wrap}>
        <Badge
          icon="time-outline"
          label={translateText(centre.hoursText) || t('centres.noHours')}
        />
        <DistanceBadge centre={centre} />
      </View>
    </View>
  );
}
