import { Pressable, StyleSheet } from 'react-native';
import { size } from '../../constants/layout';
import { tapFeedback } from '../../lib/tapFeedback';

export function Touchable({ onPress, label, role = 'button', style, ...props }) {
  function press(event) {
    tapFeedback();
    onPress?.(event);
  }

  // On the web, Pressable gives the space bar only to buttons.
  function pressOnSpace(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    press(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={press}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, userSelect: 'none' },
  pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] },
});
