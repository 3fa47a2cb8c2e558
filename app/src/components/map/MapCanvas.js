import { isRunningInExpoGo } from 'expo';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polygon, Polyline } from 'react-native-maps';
import { regionOf, viewOfRegion } from '../../utils/mapView';

const CENTRE = { x: 0.5, y: 0.5 };
const MOVE_MS = 450;
// Expo Go for iPhone carries only Apple's map.
const IS_GOOGLE = Platform.OS === 'android' || !isRunningInExpoGo();

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** The phone's own map, always north up. `ref.show(view)` moves it; `onSettle(view)` follows every move. */
export function MapCanvas({ ref, initialView, size, insets, onDrag, onMoveStart, onSettle, children }) {
  const map = useRef(null);
  // A move asked for before the map is ready would be dropped.
  const waiting = useRef({ ready: false, view: null });

  const show = (view) => {
    if (waiting.current.ready) map.current.animateToRegion(regionOf(view), MOVE_MS);
    else waiting.current.view = view;
  };
  useImperativeHandle(ref, () => ({ show }));

  return (
    <MapView
      ref={map}
      testID="map"
      provider={IS_GOOGLE ? 'google' : undefined}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(initialView)}
      legalLabelInsets={{ top: 0, left: 0, right: 0, bottom: insets.bottom }}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        waiting.current.ready = true;
        if (waiting.current.view) show(waiting.current.view);
      }}
      onPanDrag={onDrag}
      onRegionChangeStart={onMoveStart}
      onRegionChangeComplete={(region) => onSettle(viewOfRegion(region, size))}
    >
      {children}
    </MapView>
  );
}

/** Centres its children on a point, turned by `heading` degrees. */
export function MapMarker({ point, heading = 0, layer = 0, testID, children }) {
  // Google's map turns a marker itself; Apple's shows a live view, which we turn.
  return (
    <Marker
      testID={testID}
      coordinate={coordinateOf(point)}
      anchor={CENTRE}
      rotation={heading}
      zIndex={layer}
      tappable={false}
    >
      <View collapsable={false} style={!IS_GOOGLE && { transform: [{ rotate: `${heading}deg` }] }}>
        {children}
      </View>
    </Marker>
  );
}

export function MapLine({ points, color, width, layer = 0 }) {
  return (
    <Polyline
      coordinates={points.map(coordinateOf)}
      strokeColor={color}
      strokeWidth={width}
      lineJoin="round"
      zIndex={layer}
    />
  );
}

export function MapOutline({ points, color }) {
  return <Polygon coordinates={points.map(coordinateOf)} strokeColor={color} strokeWidth={1.5} fillColor="#0000" />;
}
