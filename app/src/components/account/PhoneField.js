import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PhoneInput from 'react-native-phone-number-input';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { textStyles } from '../../constants/typography';
import { useLargeText } from '../../hooks/screenRoom';
import { AppText } from '../common/AppText';
import { fieldStyles } from '../common/fieldStyles';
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
    <View style={fieldStyles.field}>
      <AppText variant="label">{label}</AppText>
      <Row style={[fieldStyles.box, styles.box, focused && fieldStyles.focused, isWrong && fieldStyles.wrong]}>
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
          textInputStyle={fieldStyles.input}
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
  box: { paddingHorizontal: space.md },
  library: { flex: 1, width: 'auto', backgroundColor: 'transparent' },
  hidden: { display: 'none' },
  line: { paddingHorizontal: 0, paddingVertical: 0, backgroundColor: 'transparent' },
  prefix: { fontWeight: 'normal', ...textStyles.input, color: colors.textMuted },
});
