import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, size, space } from '../../constants/layout';
import { textStyles } from '../../constants/typography';
import { AppText } from './AppText';

export function TextField({ label, error, hint, right, onFocus, onBlur, style, ...input }) {
  const [focused, setFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.wrong]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {right}
      </View>
      {error || hint ? (
        <AppText
          variant="caption"
          color={error ? colors.dangerText : colors.textMuted}
          role={error ? 'alert' : 'status'}
        >
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  wrong: { borderColor: colors.dangerText },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.input - 2,
    paddingHorizontal: space.lg,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * size.input, paddingVertical: space.md, textAlignVertical: 'top' },
});
