import { Pressable, StyleSheet } from 'react-native';
import { size } from '../../constants/layout';
import { tapFeedback } from '../../lib/tapFeedback';
import { fingerHandlers } from './finger';
import { useTapGuard } from './useTapGuard';

/** Whatever can be tapped. See useTapGuard for `meaning`, `revision` and `repeats`. */
export function Touchable({ onPress, label, role = 'button', meaning, revision, repeats, disabled, style, ...props }) {
  const guard = useTapGuard({ meaning, revision, disabled, repeats });
  const inactive = guard.isFresh || disabled;

  function press(event) {
    if (!guard.admits(event)) return;
    tapFeedback();
    onPress?.(event);
  }

  // On the web, Pressable gives the space bar only to buttons.
  function pressOnSpace(event) {
    if (event.key !== ' ' || inactive) return;
    event.preventDefault();
    press(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={inactive}
      onPress={press}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [touchStyles.target, style, pressed && touchStyles.pressed]}
      {...fingerHandlers}
      {...props}
    />
  );
}

export const touchStyles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, userSelect: 'none' },
  pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] },
});
