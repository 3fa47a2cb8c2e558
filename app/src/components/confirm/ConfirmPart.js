import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';

export function ConfirmPart({ first, tight, children }) {
  return <View style={[styles.section, !first && styles.ruled, tight && styles.tight]}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingVertical: space.md },
  tight: { paddingVertical: space.xs },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
});
