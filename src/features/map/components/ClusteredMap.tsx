import { useMemo, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Centre } from '@/api/types';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { CentreSummary } from '@/features/centres/components/CentreSummary';
import { useLocalization } from '@/i18n';
import type { MapMarker, MapRegion, MapViewHandle, MapViewProps } from '@/services/types';
import { layout } from '@/theme';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { createClusterer, type Cluster } from '../utils/clusters';
import { getRegionAtZoom, getZoom } from '../utils/mapRegion';
import { MapPin } from './MapPin';

interface Props {
  MapView: ComponentType<MapViewProps>;
  centres: Centre[];
  initialRegion: MapRegion;
}

export function ClusteredMap({ MapView, centres, initialRegion }: Props): ReactNode {
  const { t, formatNumber } = useLocalization();
  const { width } = useWindowDimensions();
  const openScreen = useOpenScreen();
  const mapRef = useRef<MapViewHandle>(null);
  const [region, setRegion] = useState(initialRegion);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const getMapItems = useMemo(() => createClusterer(centres), [centres]);
  const zoom = getZoom(region, width);
  const selectedCentre = centres.find((centre) => centre.id === selectedId);

  function toClusterMarker({
    clusterId,
    position,
    centreCount,
    expansionZoom,
  }: Cluster): MapMarker {
    return {
      key: `cluster:${clusterId}:${centreCount}`,
      position,
      label: t('centres.count', { count: centreCount }),
      content: <MapPin countLabel={formatNumber(centreCount)} />,
      onPress: () => {
        setSelectedId(null);
        mapRef.current?.animateToRegion(getRegionAtZoom(position, expansionZoom, width));
      },
    };
  }

  function toCentreMarker({ id, name, lat, lng }: Centre): MapMarker {
    const isSelected = id === selectedId;
    return {
      key: `centre:${id}:${isSelected}`,
      position: { lat, lng },
      label: name,
      content: <MapPin isSelected={isSelected} />,
      onPress: () => {
        setSelectedId(id);
        // Centring the pin keeps it clear of the preview sheet.
        mapRef.current?.animateToRegion(getRegionAtZoom({ lat, lng }, zoom, width));
      },
    };
  }

  const markers = getMapItems(Math.round(zoom)).map((item) =>
    'clusterId' in item ? toClusterMarker(item) : toCentreMarker(item),
  );

  return (
    <View style={layout.fill}>
      <MapView
        ref={mapRef}
        initialRegion={region}
        markers={markers}
        onRegionChangeComplete={setRegion}
        onBackgroundPress={() => setSelectedId(null)}
      />
      {selectedCentre && (
        <Sheet onClose={() => setSelectedId(null)}>
          <CentreSummary centre={selectedCentre} artworkSize={72} />
          <Button
            label={t('map.viewCentre')}
            onPress={() => openScreen('CentreDetail', { centreId: selectedCentre.id })}
          />
        </Sheet>
      )}
    </View>
  );
}
