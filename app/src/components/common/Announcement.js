import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text` whenever it changes. Nothing is drawn. */
export function Announcement({ text }) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return null;
}
