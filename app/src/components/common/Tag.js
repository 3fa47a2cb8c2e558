import { StyleSheet } from 'react-native';
import { radius, space } from '../../constants/layout';
import { AppText } from './AppText';

/** A word or two on a tint. */
export function Tag({ text, ink, fill, style }) {
  return (
    <AppText variant="tag" color={ink} style={[styles.tag, { backgroundColor: fill }, style]}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.md },
});
