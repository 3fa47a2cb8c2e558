import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';

export function Row({ gap = space.sm, wrap, style, ...props }) {
  return <View style={[styles.row, wrap && styles.wrap, { gap }, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
