import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Centre } from '@/api/types';
import { IconButton } from '@/components/IconButton';
import { useLocalization } from '@/i18n';
import { playToggleHaptic, showToast } from '@/utils/feedback';

import {
  removeFavouriteCentre,
  upsertFavouriteCentre,
  useFavouriteCentreStore,
} from '../favouriteCentreStore';

interface Props {
  centre: Centre;
  style?: StyleProp<ViewStyle>;
}

export function FavouriteButton({ centre, style }: Props): ReactNode {
  const { t } = useLocalization();
  const favourite = useFavouriteCentreStore((state) =>
    state.favouriteCentres.find((item) => item.centreId === centre.id),
  );
  const { name } = centre;

  function handlePress(): void {
    playToggleHaptic();
    if (!favourite) {
      const savedAt = new Date().toISOString();
      return upsertFavouriteCentre({ centreId: centre.id, savedAt, snapshot: centre });
    }

    removeFavouriteCentre(centre.id);
    showToast(t('centres.removed'), {
      label: t('common.undo'),
      onPress: () => upsertFavouriteCentre(favourite),
    });
  }

  return (
    <IconButton
      icon={favourite ? 'star' : 'star-outline'}
      color={favourite ? 'favourite' : 'onSurface'}
      label={t(favourite ? 'centres.removeLabel' : 'centres.addLabel', { name })}
      onPress={handlePress}
      style={style}
    />
  );
}
