import { createElement, useImperativeHandle } from 'react';

/** A host element of that name which keeps its props, for a test to read them or to fire their events. */
const hostNamed = (name) =>
  function NativeView(props) {
    return createElement(name, props);
  };

function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {} }));
  return createElement('MapView', props);
}

export const maps = {
  __esModule: true,
  default: MapView,
  ...Object.fromEntries(['Marker', 'Polygon', 'Polyline', 'Circle', 'UrlTile'].map((name) => [name, hostNamed(name)])),
};

export const dateTimePicker = {
  __esModule: true,
  default: hostNamed('DateTimePicker'),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
};

export const camera = {
  CameraView: hostNamed('CameraView'),
  Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })) },
};
