import { LIMITS } from '@citycab/core/limits.js';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors } from '../../constants/colors';
import { size } from '../../constants/layout';
import { textStyles } from '../../constants/typography';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

/** One line of the search box. It takes the keyboard when it becomes `active`. */
export function PlaceInput({ field, active, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const input = useRef(null);
  useEffect(() => {
    if (active) input.current.focus();
  }, [active]);

  function clear() {
    onChangeText('');
    input.current.focus();
  }

  return (
    <Row gap={0}>
      <TextInput
        ref={input}
        aria-label={t(`places.field.${field}`)}
        placeholder={t(`places.placeholder.${field}`)}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        maxLength={LIMITS.placeQuery}
        maxFontSizeMultiplier={2}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        selectTextOnFocus
        style={[styles.input, !active && styles.resting]}
        {...props}
      />
      {active && value !== '' && (
        <IconButton icon={X} color={colors.textMuted} label={t('places.clear')} onPress={clear} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.input,
    color: colors.text,
    // The box and the caret show the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  resting: { color: colors.textMuted },
});
