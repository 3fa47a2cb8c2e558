import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export const tapFeedback = () => impactAsync(ImpactFeedbackStyle.Light);
