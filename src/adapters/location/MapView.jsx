import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

const CAMERA_ANIMATION_MS = 350;
const MARKER_SNAPSHOT_DELAY_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toNativeRegion({ lat, lng, latSpan, lngSpan }) {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

/**
 * Fills its parent. The camera moves to `region` when its values or `cameraRequestId` change; the user pans in between.
 * `padding` ({top, right, bottom, left}) is the area that controls cover: the camera and Google's logo avoid it.
 */
export function MapView({ region, cameraRequestId, padding, colorScheme, children }) {
  const mapRef = useRef(null);
  const [readyColorScheme, setReadyColorScheme] = useState(null);
  const isReady = readyColorScheme === colorScheme;
  const isMotionReduced = useReducedMotion();
  const { lat, lng, latSpan, lngSpan } = region;

  useEffect(() => {
    if (!isReady) return;
    const nativeRegion = toNativeRegion({ lat, lng, latSpan, lngSpan });
    mapRef.current.animateToRegion(nativeRegion, isMotionReduced ? 0 : CAMERA_ANIMATION_MS);
  }, [isReady, isMotionReduced, cameraRequestId, lat, lng, latSpan, lngSpan]);

  return (
    <NativeMapView
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={colorScheme}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(region)}
      // Android applies the padding to the GoogleMap instance, which exists only once the map is ready.
      mapPadding={isReady ? padding : undefined}
      userInterfaceStyle={colorScheme}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setReadyColorScheme(colorScheme)}
    >
      {children}
    </NativeMapView>
  );
}

/**
 * Centres `children` on a position. Google Maps draws a bitmap snapshot of them, so give the marker a new `key` when
 * their appearance changes.
 */
export function MapMarker({ lat, lng, zIndex, accessibilityLabel, onPress, children }) {
  const [isTrackingView, setIsTrackingView] = useState(true);

  // While it tracks view changes, a marker takes a new snapshot continuously.
  useEffect(() => {
    const timer = setTimeout(() => setIsTrackingView(false), MARKER_SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={isTrackingView}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}
