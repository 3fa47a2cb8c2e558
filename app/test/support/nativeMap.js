// Stands in for react-native-maps 1.27. On Android it has the faults of that release's MapView.java, MapMarker.java
// and MapPolyline.java, so `nativeMap.drawn()` is what a rider would see rather than what React asked for.
import { screen } from '@testing-library/react-native';
import { createContext, createElement, useContext, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

const KINDS = ['Marker', 'Polygon', 'Polyline', 'UrlTile'];
const IS_ANDROID = Platform.OS === 'android';
const MapState = createContext(null);

let newest;

export const nativeMap = {
  /** Every render, mount and camera move, in order. */
  log: [],
  drawn: () => [...newest.drawn].map(({ name, text, points }) => ({ name, text, points })),
  /** The screen is covered by another, or the app is left. */
  hide() {
    newest.isHidden = true;
  },
  show() {
    newest.isHidden = false;
    // A line is added again from the options that it first had.
    if (IS_ANDROID) for (const feature of newest.drawn) feature.points = feature.firstPoints;
  },
};

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

function MapView({ ref, children, ...props }) {
  const [map] = useState(() => (newest = { listed: [], drawn: new Set(), isHidden: false }));
  nativeMap.log.push({ event: 'render', name: 'map' });
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => nativeMap.log.push({ event: 'move', region }) }));
  return createElement('MapView', props, createElement(MapState, { value: map }, children));
}

function featureOf(kind) {
  return function Feature(props) {
    const map = useContext(MapState);
    const name = props.testID ?? kind;
    const [feature] = useState({ name, firstPoints: props.coordinates });
    nativeMap.log.push({ event: 'render', name });

    const siblings = () => screen.UNSAFE_root.findAll(({ type }) => KINDS.includes(type));
    const isThis = (host) => host.props.feature === feature;

    useLayoutEffect(() => {
      nativeMap.log.push({ event: 'mount', name });
      map.drawn.add(feature);
      // The list is set at the index, not inserted into, so the sibling that was there can never be removed.
      if (!map.isHidden) map.listed[siblings().findIndex(isThis)] = feature;
      return () => {
        const index = map.isHidden ? -1 : map.listed.indexOf(feature);
        if (index >= 0) map.listed.splice(index, 1);
        if (index >= 0 || !IS_ANDROID) map.drawn.delete(feature);
      };
      // eslint-disable-next-line react-hooks/exhaustive-deps
    }, []);

    useLayoutEffect(() => {
      // A marker of fixed size is a picture, taken once.
      if (feature.text === undefined || !IS_ANDROID) Object.assign(feature, { text: textOf(siblings().find(isThis)) });
    });
    useLayoutEffect(() => void Object.assign(feature, { points: props.coordinates }), [feature, props.coordinates]);

    return createElement(kind, { ...props, feature });
  };
}

export const maps = {
  __esModule: true,
  default: MapView,
  ...Object.fromEntries(KINDS.map((kind) => [kind, featureOf(kind)])),
};
