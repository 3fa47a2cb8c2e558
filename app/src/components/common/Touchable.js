import { Pressable, StyleSheet } from 'react-native';
import { size } from '../../constants/layout';
import { tapFeedback } from '../../lib/tapFeedback';

export function Touchable({ onPress, label, role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={(event) => {
        tapFeedback();
        onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] },
});
