import { StyleSheet, Text } from 'react-native';
import { colors } from '../../constants/colors';
import { textStyles } from '../../constants/typography';

export function AppText({ variant = 'body', color, center, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles.text, styles[variant], color && (inks[color] ?? { color }), center && styles.center, style]}
      {...props}
    />
  );
}

// On the web an inline colour is parsed at every render, and a sheet's only once.
const inks = StyleSheet.create(Object.fromEntries(Object.values(colors).map((color) => [color, { color }])));

const styles = StyleSheet.create({
  ...textStyles,
  text: { color: colors.text, flexShrink: 1 },
  center: { textAlign: 'center' },
});
