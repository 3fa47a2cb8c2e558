import { createElement } from 'react';

/** A host element of that name which keeps its props, for a test to read them or to fire their events. */
const hostNamed = (name) =>
  function NativeView(props) {
    return createElement(name, props);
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
