import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { AppText } from './AppText';

export function EmptyState({ icon: Icon, title, text, children }) {
  return (
    <View style={styles.state}>
      {Icon && (
        <View style={styles.icon}>
          <Icon size={32} color={colors.primary} />
        </View>
      )}
      <AppText variant="heading" role="heading" center>
        {title}
      </AppText>
      {text ? (
        <AppText color={colors.textMuted} center>
          {text}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.lg },
  icon: {
    alignSelf: 'center',
    marginBottom: space.sm,
    padding: space.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  actions: { gap: space.sm, marginTop: space.md },
});
