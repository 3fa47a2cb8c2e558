import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';

export function ConfirmPart({ first, children }) {
  return <View style={[styles.section, !first && styles.ruled]}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingVertical: space.md },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
});
