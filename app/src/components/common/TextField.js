import { isUsableText } from '@citycab/core/typedText.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../../constants/colors';
import { size, space } from '../../constants/layout';
import { AppText } from './AppText';
import { fieldStyles } from './fieldStyles';

export function TextField({ label, error: given, hint, right, onFocus, onBlur, style, ...input }) {
  const { t } = useTranslation();
  const error = isUsableText(input.value ?? '') ? given : t('form.hiddenCharacter');
  const [focused, setFocused] = useState(false);

  return (
    <View style={[fieldStyles.field, style]}>
      <AppText variant="label">{label}</AppText>
      <View style={[fieldStyles.box, focused && fieldStyles.focused, Boolean(error) && fieldStyles.wrong]}>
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
          style={[fieldStyles.input, styles.input, input.multiline && styles.multiline]}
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
  input: { flex: 1, paddingHorizontal: space.lg },
  multiline: { minHeight: 2 * size.input, paddingVertical: space.md, textAlignVertical: 'top' },
});
