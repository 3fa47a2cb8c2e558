import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, size, space } from '../../constants/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { fill: colors.primary, ink: colors.onPrimary },
  secondary: { fill: colors.surface, ink: colors.primary, edge: colors.primary },
  ghost: { fill: 'transparent', ink: colors.primaryDark },
  danger: { fill: colors.dangerText, ink: colors.onPrimary },
  success: { fill: colors.successText, ink: colors.onPrimary },
};
const DISABLED = { fill: colors.fill, ink: colors.textMuted };

export function Button({ title, variant = 'primary', icon: Icon, busy, disabled, compact, label, style, ...props }) {
  const { fill, ink, edge = fill } = disabled && !busy ? DISABLED : LOOKS[variant];
  return (
    <Touchable
      label={label ?? title}
      disabled={Boolean(disabled || busy)}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, { backgroundColor: fill, borderColor: edge }, style]}
      {...props}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : Icon && <Icon size={compact ? 18 : 20} color={ink} />}
      <AppText variant={compact ? 'strong' : 'heading'} color={ink} center>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.xxl,
    borderWidth: 1.5,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
