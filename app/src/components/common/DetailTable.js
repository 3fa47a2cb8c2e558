import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { AppText } from './AppText';

export function DetailTable({ rows }) {
  return (
    <View style={styles.table}>
      {rows.filter(Boolean).map(({ label, value, strong, color }, index) => (
        <View key={index} accessible style={[styles.row, strong && index > 0 && styles.total]}>
          <AppText variant={strong ? 'strong' : 'body'} color={strong ? colors.text : colors.textMuted}>
            {label}
          </AppText>
          <AppText variant={strong ? 'amount' : 'strong'} color={color} style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.lg },
  total: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.border },
  value: { flexGrow: 1, textAlign: 'right' },
});
