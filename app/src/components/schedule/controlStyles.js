import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, size, space } from '../../constants/layout';

export const controlStyles = StyleSheet.create({
  box: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  padded: { gap: space.sm, paddingHorizontal: space.md },
  wrong: { borderColor: colors.dangerText },
});
