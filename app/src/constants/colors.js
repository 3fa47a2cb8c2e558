// The `Text` shades are the signal colours darkened to a contrast of 4.5 on white and on their tints.
export const colors = {
  primary: '#2F70C7',
  primaryLight: '#5899FE',
  primaryDark: '#235495',
  primaryTint: '#F3F7FD',
  onPrimary: '#FFFFFF',

  text: '#0D1B1E',
  textMuted: '#646B78',

  surface: '#FFFFFF',
  background: '#F9FAFB',
  fill: '#F3F4F6',
  border: '#E5E7EB',
  borderStrong: '#8B929E',
  overlay: '#0D1B1E',

  danger: '#EF4444',
  dangerText: '#C81E1E',
  dangerTint: '#FEF2F2',
  success: '#10B981',
  successText: '#047857',
  successTint: '#E7F8F1',
  warning: '#F59E0B',
  warningText: '#92400E',
  warningTint: '#FEF5E0',
};
