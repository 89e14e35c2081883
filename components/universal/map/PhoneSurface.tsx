import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import NativeMap, { Circle, Marker, Polyline, type LatLng } from 'react-native-maps';
import { usePalette } from '@/hooks/usePalette';
import { tintEdge } from '@/lib/design/tokens';
import type { LatLon } from '@/types/geo';
import { MarkerShape } from './MarkerShape';
import { LINE_WIDTH, type SurfaceProps } from './scene';

const MARGIN = 1.3;

const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });

export function PhoneSurface({ scene, bounds, onPick, onUserMove }: SurfaceProps) {
  const palette = usePalette();
  const scheme = useColorScheme();
  const map = useRef<NativeMap>(null);
  const { south, north, west = 0, east = 0 } = bounds ?? {};
  const region = useMemo(
    () =>
      south === undefined || north === undefined
        ? undefined
        : {
            latitude: (south + north) / 2,
            longitude: (west + east) / 2,
            latitudeDelta: Math.min(180, (north - south) * MARGIN),
            longitudeDelta: Math.min(360, (east - west) * MARGIN),
          },
    [south, north, west, east],
  );
  useEffect(() => region && map.current?.animateToRegion(region, 350), [region]);

  const pick = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onPick?.({ lat: coordinate.latitude, lon: coordinate.longitude });

  return (
    <NativeMap
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle={scheme === 'dark' ? 'dark' : 'light'}
      // The marker's arrow assumes that north is up.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPanDrag={onUserMove}
      onPress={pick}
    >
      {scene.circles?.map((circle, index) => (
        <Circle
          key={index}
          center={toLatLng(circle)}
          radius={circle.radiusM}
          strokeColor={palette.info}
          fillColor={tintEdge(palette.info)}
        />
      ))}
      {scene.lines?.map(({ points, tone }, index) => (
        <Polyline
          key={index}
          coordinates={points.map(toLatLng)}
          strokeColor={palette[tone]}
          strokeWidth={LINE_WIDTH}
        />
      ))}
      {scene.markers?.map(({ key, ...marker }, index) => (
        <Marker
          // Android draws a marker once, as a bitmap, so a new look needs a new marker.
          key={`${key} ${palette[marker.tone]} ${marker.headingDeg}`}
          coordinate={toLatLng(marker)}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={index}
          title={marker.shape === 'dot' ? marker.label : undefined}
          draggable={marker.shape === 'handle'}
          onDragEnd={pick}
        >
          <MarkerShape {...marker} />
        </Marker>
      ))}
    </NativeMap>
  );
}
