import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-50m.json';

import type { MapViewProps } from '@/services/types';
import { useAppTheme } from '@/theme';

const LIGHT_COLORS = { sea: '#CFE4F3', land: '#F1F1E7', border: '#CBCDBD' };
const DARK_COLORS = { sea: '#12222F', land: '#26302B', border: '#45524B' };

/** The Web Mercator y coordinate in degrees, increasing southwards. */
function projectLatitude(lat: number): number {
  return (-Math.asinh(Math.tan((Math.max(lat, -85) * Math.PI) / 180)) * 180) / Math.PI;
}

function buildOutlinePath(): string {
  const topology = worldAtlas as unknown as Topology<{ countries: GeometryCollection }>;
  const rings = feature(topology, topology.objects.countries).features.flatMap(({ geometry }) => {
    if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
    return geometry.type === 'Polygon' ? geometry.coordinates : [];
  });
  // Russia's outline crosses the antimeridian.
  const toPoint = ([lng = 0, lat = 0]: number[]): string =>
    `${lng < -169 ? lng + 360 : lng} ${projectLatitude(lat)}`;
  const isNearEurope = ([lng = 0, lat = 0]: number[]): boolean =>
    lng > -30 && lng < 70 && lat > -40;
  return rings
    .filter((ring) => ring.some(isNearEurope))
    .map((ring) => `M${ring.map(toPoint).join('L')}Z`)
    .join('');
}

/** Places the app's markers over static country outlines. It zooms on request but does not pan. */
export function FakeMapView({
  ref,
  initialRegion,
  markers,
  onRegionChangeComplete,
  onBackgroundPress,
}: MapViewProps): ReactNode {
  const colors = useAppTheme().isDark ? DARK_COLORS : LIGHT_COLORS;
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(1);
  const [region, setRegion] = useState(initialRegion);
  const [outlinePath] = useState(buildOutlinePath);

  useImperativeHandle(ref, () => ({
    animateToRegion(newRegion) {
      setRegion(newRegion);
      onRegionChangeComplete(newRegion);
    },
  }));

  const scale = Math.min(width / region.longitudeDelta, height / (region.latitudeDelta * 1.5));
  const toX = (lng: number): number => width / 2 + (lng - region.longitude) * scale;
  const toY = (lat: number): number =>
    height / 2 + (projectLatitude(lat) - projectLatitude(region.latitude)) * scale;

  return (
    <View
      style={[styles.map, { backgroundColor: colors.sea }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Pressable
        testID="map-background"
        onPress={onBackgroundPress}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={width} height={height}>
          <G transform={`translate(${toX(0)} ${toY(0)}) scale(${scale})`}>
            <Path
              d={outlinePath}
              fill={colors.land}
              stroke={colors.border}
              strokeWidth={0.8 / scale}
            />
          </G>
        </Svg>
      </Pressable>
      {markers.map(({ key, position, label, content, onPress }) => (
        <Pressable
          key={key}
          role="button"
          aria-label={label}
          onPress={onPress}
          style={{
            position: 'absolute',
            left: toX(position.lng) - 22,
            top: toY(position.lat) - 22,
          }}
        >
          {content}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
