import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create(() => false);

const follow = (reduced) => useReducedMotion.setState(Boolean(reduced), true);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
Promise.resolve(AccessibilityInfo.isReduceMotionEnabled()).then(follow);
