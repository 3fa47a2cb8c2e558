import { isRunningInExpoGo } from 'expo';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polygon, Polyline } from 'react-native-maps';
import { regionOf, viewOfRegion } from '../../utils/mapView';
import { DrawnInRounds, MapChild, useMapKey } from './androidRedraws';

const CENTRE = { x: 0.5, y: 0.5 };
const MOVE_MS = 450;
// Expo Go for iPhone carries only Apple's map.
const IS_GOOGLE = Platform.OS === 'android' || !isRunningInExpoGo();

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function NativeMap({ ref, view, size, insets, onDrag, onMoveStart, onSettle, children }) {
  const map = useRef(null);
  const [initialView] = useState(view);
  const [isReady, setIsReady] = useState(false);
  // A move asked for before the map is ready would be dropped.
  const waiting = useRef({ ready: false, view: null });

  // Padding lifts Google's logo clear of the sheet. As much at the top keeps the camera's centre in the map's middle.
  const padding = IS_GOOGLE ? insets.bottom : 0;
  const regionInside = (shown) => regionOf({ ...shown, height: shown.height - 2 * padding });

  const show = (next) => {
    if (waiting.current.ready) map.current.animateToRegion(regionInside(next), MOVE_MS);
    else waiting.current.view = next;
  };
  useImperativeHandle(ref, () => ({ show }));

  return (
    <MapView
      ref={map}
      testID="map"
      provider={IS_GOOGLE ? 'google' : undefined}
      style={StyleSheet.absoluteFill}
      initialRegion={regionInside(initialView)}
      // Android crashes on padding that comes between the map's layout and its being ready.
      mapPadding={isReady && IS_GOOGLE ? { top: padding, left: 0, right: 0, bottom: padding } : undefined}
      legalLabelInsets={{ top: 0, left: 0, right: 0, bottom: insets.bottom }}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        const { view: asked } = waiting.current;
        waiting.current = { ready: true, view: null };
        setIsReady(true);
        if (asked) show(asked);
      }}
      onPanDrag={onDrag}
      onRegionChangeStart={onMoveStart}
      onRegionChangeComplete={(region) => onSettle(viewOfRegion(region, size))}
    >
      <DrawnInRounds>{children}</DrawnInRounds>
    </MapView>
  );
}

/** The phone's own map, always north up. `ref.show(view)` moves it; `onSettle(view)` follows every move. */
export function MapCanvas({ ref, initialView, onSettle, ...props }) {
  const map = useRef(null);
  // Where a map that is made anew must open.
  const [view, setView] = useState(initialView);
  useImperativeHandle(ref, () => ({
    show(next) {
      setView(next);
      map.current.show(next);
    },
  }));

  function settle(settled) {
    setView(settled);
    onSettle(settled);
  }
  return <NativeMap key={useMapKey()} ref={map} view={view} onSettle={settle} {...props} />;
}

/** Centres its children on a point, turned by `heading` degrees. `look` must change whenever the children do. */
export function MapMarker({ point, heading = 0, layer = 0, look, testID, children }) {
  // Google's map turns a marker itself; Apple's shows a live view, which we turn.
  return (
    <MapChild
      as={Marker}
      look={look}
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
    </MapChild>
  );
}

export function MapLine({ points, color, width, layer = 0 }) {
  return (
    <MapChild
      as={Polyline}
      coordinates={points.map(coordinateOf)}
      strokeColor={color}
      strokeWidth={width}
      lineJoin="round"
      zIndex={layer}
    />
  );
}

export function MapOutline({ points, color }) {
  return (
    <MapChild
      as={Polygon}
      coordinates={points.map(coordinateOf)}
      strokeColor={color}
      strokeWidth={1.5}
      fillColor="#0000"
    />
  );
}
