import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PhoneInput from 'react-native-phone-number-input';
import { colors } from '../../constants/colors';
import { radius, size, space } from '../../constants/layout';
import { textStyles } from '../../constants/typography';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { IndiaFlag } from './IndiaFlag';

// Only Indian numbers are served, so the library's country picker stays shut and out of sight.
const NO_PICKER = { withModal: true, visible: false, countryCodes: ['IN'], renderFlagButton: () => null };

/** A Formik field for a mobile number. Its value is the raw text: the library's own formatting keeps a leading 0. */
export function PhoneField({ name, label, ...input }) {
  const { t } = useTranslation();
  const [{ value }, { touched, error }, { setValue }] = useField(name);
  const [focused, setFocused] = useState(false);
  const largeText = useLargeText();
  const isWrong = Boolean(touched && error);

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <Row style={[styles.box, focused && styles.focused, isWrong && styles.wrong]}>
        {!largeText && <IndiaFlag />}
        <PhoneInput
          defaultValue={value}
          onChangeText={(text) => setValue(text)}
          placeholder=" "
          disableArrowIcon
          countryPickerProps={NO_PICKER}
          containerStyle={styles.library}
          flagButtonStyle={styles.hidden}
          textContainerStyle={styles.line}
          codeTextStyle={[styles.prefix, largeText && styles.hidden]}
          textInputStyle={styles.input}
          textInputProps={{
            'aria-label': label,
            'aria-invalid': isWrong,
            keyboardType: 'phone-pad',
            maxFontSizeMultiplier: 2,
            selectionColor: colors.primary,
            onFocus: () => setFocused(true),
            onBlur: () => setFocused(false),
            ...input,
          }}
        />
      </Row>
      {isWrong && (
        <AppText variant="caption" color={colors.dangerText} role="alert">
          {t(error)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  wrong: { borderColor: colors.dangerText },
  library: { flex: 1, width: 'auto', backgroundColor: 'transparent' },
  hidden: { display: 'none' },
  line: { paddingHorizontal: 0, paddingVertical: 0, backgroundColor: 'transparent' },
  prefix: { fontWeight: 'normal', ...textStyles.input, color: colors.textMuted },
  input: {
    ...textStyles.input,
    minWidth: 0,
    minHeight: size.input - 2,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
