import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { addCss } from '../../lib/addCss.web';
import { touchStyles } from '../common/Touchable';

const { opacity, transform } = touchStyles.pressed;
addCss(`[data-quick]:active { opacity: ${opacity}; scale: ${transform[0].scale} }`);

const MARK = { quick: '' };

/**
 * Acts as the finger lifts. Left alone, a browser follows a touch with a dozen mouse and focus events before its click,
 * and Pressable renders for several of them: on a slow phone that took as long as drawing the answer.
 */
export function QuickTouchable({ onPress, label, style, ...props }) {
  const element = useRef(null);
  const press = useEffectEvent(onPress);

  useEffect(() => {
    let isTap = false;
    const handlers = {
      touchstart: ({ touches }) => (isTap = touches.length === 1),
      // A touch that moves is left to the browser, which knows a scroll from a shaky tap.
      touchmove: () => (isTap = false),
      touchend(event) {
        if (!isTap || !event.cancelable) return;
        event.preventDefault();
        // In a task of its own, since the touch's events have already used much of this one.
        setTimeout(press);
      },
    };
    const listening = new AbortController();
    for (const [type, handle] of Object.entries(handlers)) {
      const options = { signal: listening.signal, passive: type !== 'touchend' };
      element.current.addEventListener(type, handle, options);
      // The responder system, which listens at the document, has no part in this touch.
      element.current.addEventListener(type, (event) => event.stopPropagation(), options);
    }
    return () => listening.abort();
  }, []);

  function pressOnKey(event) {
    if (event.key !== ' ' && event.key !== 'Enter') return;
    event.preventDefault();
    onPress();
  }

  return (
    <View
      ref={element}
      dataSet={MARK}
      tabIndex={0}
      aria-label={label}
      onClick={onPress}
      onKeyDown={pressOnKey}
      style={[touchStyles.target, styles.pointable, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pointable: { cursor: 'pointer', touchAction: 'manipulation' } });
