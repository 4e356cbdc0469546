import type { ReactNode } from 'react';

import type { Centre } from '@/api/types';
import { ScreenState } from '@/components/ScreenState';
import { usePosition } from '@/features/centres/nearMeStore';
import { useLocalization } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { useIsOffline } from '@/utils/networkStore';

import { fitRegion } from '../utils/mapRegion';
import { ClusteredMap } from './ClusteredMap';

const NEAREST_CENTRE_COUNT = 8;

interface Props {
  /** At least one centre, nearest first while "Near me" is on. */
  centres: Centre[];
  onShowList: () => void;
}

export function CentreMap({ centres, onShowList }: Props): ReactNode {
  const { t } = useLocalization();
  const { MapView } = useServices();
  const isOffline = useIsOffline();
  const isNearMeOn = usePosition() !== null;

  if (!MapView || isOffline) {
    return (
      <ScreenState
        icon="map-outline"
        title={t(MapView ? 'map.offlineTitle' : 'map.unavailableTitle')}
        message={t('map.listMessage')}
        action={{ label: t('map.showList'), onPress: onShowList }}
      />
    );
  }

  const region = fitRegion(isNearMeOn ? centres.slice(0, NEAREST_CENTRE_COUNT) : centres);
  return (
    <ClusteredMap
      key={JSON.stringify(region)}
      MapView={MapView}
      centres={centres}
      initialRegion={region}
    />
  );
}
