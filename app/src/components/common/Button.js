import { useId } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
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

/** A `disabledReason` disables the button, and is written in it, under its title. */
export function Button({
  title,
  variant = 'primary',
  icon: Icon,
  busy,
  disabled,
  disabledReason,
  compact,
  label,
  style,
  ...props
}) {
  const reasonId = useId();
  const reason = (!busy && disabledReason) || undefined;
  const { fill, ink, edge = fill } = (disabled || reason) && !busy ? DISABLED : LOOKS[variant];
  const words = (
    <AppText variant={compact ? 'strong' : 'heading'} color={ink} center>
      {title}
    </AppText>
  );

  return (
    <Touchable
      label={label ?? (reason ? undefined : title)}
      revision={title}
      disabled={Boolean(disabled || reason || busy)}
      aria-busy={busy}
      aria-describedby={reason && reasonId}
      accessibilityHint={reason}
      style={[
        styles.button,
        compact && styles.compact,
        reason && styles.explained,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}
      {...props}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : Icon && <Icon size={compact ? 18 : 20} color={ink} />}
      {reason ? (
        <View style={styles.lines}>
          {words}
          <AppText id={reasonId} aria-hidden variant="caption" color={ink} center>
            {reason}
          </AppText>
        </View>
      ) : (
        words
      )}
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
  explained: { paddingVertical: space.xs },
  lines: { flexShrink: 1 },
});
