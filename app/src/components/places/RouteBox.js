import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { placeColors } from '../../constants/mapColors';
import { IconButton } from '../common/IconButton';

export const RouteDot = ({ field }) => <View style={[styles.dot, { backgroundColor: placeColors[field] }]} />;

/** One box for a trip's `fields`, each drawn by `renderField` beside its dot. With two, they can be swapped. */
export function RouteBox({ fields, renderField, onSwap, style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.box, style]}>
      <View style={styles.fields}>
        {fields.map((field, index) => (
          <View key={field} style={styles.field}>
            <RouteDot field={field} />
            <View style={[styles.value, index > 0 && styles.divided]}>{renderField(field)}</View>
          </View>
        ))}
      </View>
      {fields.length === 2 && <IconButton icon={ArrowUpDown} label={t('places.swap')} onPress={onSwap} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  fields: { flex: 1 },
  field: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  value: { flex: 1 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
