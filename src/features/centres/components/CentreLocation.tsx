import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Centre } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Flag } from '@/components/Flag';
import { useFeedText } from '@/features/catalogue/hooks/useFeedText';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';

import { useCentreLocation } from '../hooks/useCentreLocation';

interface Props {
  centre: Centre;
  /** Larger, and always with the country's name. */
  isDetailed?: boolean;
}

export function CentreLocation({ centre, isDetailed = false }: Props): ReactNode {
  const { joinLabels } = useLocalization();
  const { translateCountry } = useFeedText();
  const cityLabels = useCentreLocation(centre);
  const showsCountry = isDetailed || cityLabels.length === 1;

  return (
    <View style={layout.inline}>
      <Flag countryCode={centre.countryCode} />
      <AppText
        variant={isDetailed ? 'body' : 'caption'}
        color="onSurfaceVariant"
        style={layout.shrink}
      >
        {joinLabels([...cityLabels, showsCountry && translateCountry(centre.countryCode)])}
      </AppText>
    </View>
  );
}
