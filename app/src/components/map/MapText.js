import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';

/** Lettering on the map. It is part of the picture, so it keeps its size; every name is also in the screen's text. */
export function MapText({ style, ...props }) {
  return <AppText variant="label" allowFontScaling={false} center style={[styles.text, style]} {...props} />;
}

const styles = StyleSheet.create({ text: { fontSize: 11, lineHeight: 14 } });
