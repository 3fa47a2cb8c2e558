import { StyleSheet } from 'react-native';
import { size, space } from '../../constants/layout';
import { fieldStyles } from '../common/fieldStyles';

export const controlStyles = StyleSheet.create({
  box: { ...fieldStyles.box, flexGrow: 1, maxWidth: '100%', minHeight: size.input },
  padded: { gap: space.sm, paddingHorizontal: space.md },
  wrong: { ...fieldStyles.wrong },
});
