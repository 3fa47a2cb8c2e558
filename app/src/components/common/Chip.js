import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, selectedStyle, space } from '../../constants/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function Chip({ label, detail, icon: Icon, selected = false, role = 'radio', style, ...props }) {
  const ink = selected ? colors.primaryDark : colors.text;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {Icon && <Icon size={16} color={ink} />}
      <View style={styles.words}>
        <AppText variant="label" color={props.disabled ? colors.textMuted : ink} center>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" color={colors.textMuted} center>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: selectedStyle,
  words: { flexShrink: 1 },
});
