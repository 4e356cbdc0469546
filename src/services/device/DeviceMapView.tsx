import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppTheme } from '@/theme';

import type { MapMarker, MapViewProps } from '../types';

const ANIMATION_DURATION_MS = 350;
const MARKER_RENDER_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function DeviceMarker({ marker }: { marker: MapMarker }): ReactNode {
  // Android redraws a tracked marker on every frame, and draws a never-tracked one blank.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), MARKER_RENDER_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.position.lat, longitude: marker.position.lng }}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={tracksViewChanges}
      accessibilityRole="button"
      accessibilityLabel={marker.label}
      stopPropagation
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}

export function DeviceMapView({
  ref,
  initialRegion,
  markers,
  onRegionChangeComplete,
  onBackgroundPress,
}: MapViewProps): ReactNode {
  const colorScheme = useAppTheme().isDark ? 'dark' : 'light';
  // Google Maps rejects a duration of 0.
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  const mapRef = useRef<MapView>(null);
  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => mapRef.current?.animateToRegion(region, durationMs),
  }));

  return (
    <MapView
      // Android reads userInterfaceStyle only when it creates the view.
      key={colorScheme}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      initialRegion={initialRegion}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onRegionChangeComplete(region)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onBackgroundPress();
      }}
    >
      {markers.map((marker) => (
        <DeviceMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
