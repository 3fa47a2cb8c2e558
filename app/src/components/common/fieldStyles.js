import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, size, space } from '../../constants/layout';
import { textStyles } from '../../constants/typography';

/** The look of every field, whatever is typed or picked in it. */
export const fieldStyles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  wrong: { borderColor: colors.dangerText },
  input: {
    ...textStyles.input,
    minWidth: 0,
    minHeight: size.input - 2,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
