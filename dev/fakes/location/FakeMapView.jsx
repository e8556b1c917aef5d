import { createContext, useContext, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { createProjection } from './mapProjection';
import { StreetGrid } from './StreetGrid';

const ProjectionContext = createContext(null);

const styles = StyleSheet.create({
  map: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden', zIndex: 0 },
  anchor: { position: 'absolute', width: 0, height: 0, alignItems: 'center', justifyContent: 'center' },
});

/** Draws markers in their true relative positions over invented streets. It follows `region` and has no gestures. */
export function FakeMapView({ region, padding, colorScheme, children }) {
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState(null);
  const [gridOrigin] = useState(region);
  const project = createProjection(region, layout ?? windowSize, padding);

  return (
    <View testID="map" style={styles.map} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <StreetGrid origin={project(gridOrigin)} colorScheme={colorScheme} />
      <ProjectionContext value={project}>{children}</ProjectionContext>
    </View>
  );
}

export function FakeMapMarker({ lat, lng, zIndex, accessibilityLabel, onPress, children }) {
  const { x, y } = useContext(ProjectionContext)({ lat, lng });
  const Container = onPress ? Pressable : View;

  return (
    <View style={[styles.anchor, { left: x, top: y, zIndex }]}>
      <Container accessible role={onPress ? 'button' : 'img'} aria-label={accessibilityLabel} onPress={onPress}>
        {children}
      </Container>
    </View>
  );
}
