import { StyleSheet } from 'react-native';

export const SETTLE_MS = 240;

export const rowStyles = StyleSheet.create({
  placed: { position: 'absolute', top: 0, left: 0, right: 0 },
});
