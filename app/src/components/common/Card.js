import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, shadow, space } from '../../constants/layout';

export function Card({ style, ...props }) {
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadow.soft,
  },
});
