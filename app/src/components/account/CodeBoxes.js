import { LIMITS } from '@citycab/core/limits.js';
import { withLatinDigits } from '@citycab/core/typedText.js';
import { useEffect, useState } from 'react';
import { Animated, StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, selectedStyle, size, space } from '../../constants/layout';
import { NATIVE_DRIVER } from '../../constants/motion';
import { textStyles } from '../../constants/typography';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

const PLACES = Array.from({ length: LIMITS.signInCode }, (_, place) => place);
const SWAY = { inputRange: [0, 0.15, 0.4, 0.65, 0.85, 1], outputRange: [0, -10, 10, -6, 4, 0] };

const digitsOf = (text) => withLatinDigits(text).replace(/\D/g, '').slice(0, LIMITS.signInCode);

function useShake(isWrong) {
  const [progress] = useState(() => new Animated.Value(0));
  const reducedMotion = useReducedMotion();
  useEffect(() => {
    if (!isWrong || reducedMotion) return;
    progress.setValue(0);
    Animated.timing(progress, { toValue: 1, duration: 360, useNativeDriver: NATIVE_DRIVER }).start();
  }, [isWrong, reducedMotion, progress]);
  return { transform: [{ translateX: progress.interpolate(SWAY) }] };
}

/** Six boxes drawn under one unseen field, so that autofill, paste and screen readers meet an ordinary input. */
export function CodeBoxes({ label, code, onChange, isWrong }) {
  const [focused, setFocused] = useState(false);
  const shake = useShake(isWrong);

  return (
    <Animated.View style={shake}>
      <Row aria-hidden>
        {PLACES.map((place) => (
          <View
            key={place}
            style={[styles.box, focused && place === code.length && selectedStyle, isWrong && styles.wrong]}
          >
            <AppText variant="title">{code[place] ?? ' '}</AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        aria-invalid={isWrong}
        value={code}
        onChangeText={(text) => onChange(digitsOf(text))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoComplete="one-time-code"
        inputMode="numeric"
        autoFocus
        caretHidden
        selectionColor="transparent"
        style={styles.input}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  wrong: { borderColor: colors.dangerText, backgroundColor: colors.dangerTint },
  // iOS gives no touches, and so no paste menu, to a view that is fully transparent.
  input: {
    ...textStyles.input,
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    opacity: 0.02,
  },
});
