import { LIMITS } from '@citycab/core/limits.js';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { placeName } from '../../utils/placeName';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

/** `search` holds further params for Place search, which otherwise adds the stop to the draft. */
export function StopList({ stops, onChange, search }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFull = stops.length >= LIMITS.stops;
  const ink = isFull ? colors.textMuted : colors.primaryDark;

  return (
    <View style={styles.list}>
      {stops.map((stop, index) => (
        <Row key={index} gap={space.md}>
          <AppText variant="label" color={colors.textMuted} center style={styles.number}>
            {index + 1}
          </AppText>
          <AppText variant="strong" style={styles.wide}>
            {placeName(stop)}
          </AppText>
          <IconButton
            icon={X}
            color={colors.textMuted}
            label={t('rental.removeStop', { number: index + 1, place: placeName(stop) })}
            onPress={() => onChange(stops.filter((_, other) => other !== index))}
          />
        </Row>
      ))}
      <Touchable
        disabled={isFull}
        onPress={() => navigation.navigate('PlaceSearch', { field: 'stop', alone: true, ...search })}
        style={styles.add}
      >
        <Plus size={20} color={ink} />
        <AppText variant="strong" color={ink} style={styles.wide}>
          {t('rental.addStop')}
        </AppText>
        <AppText variant="caption" color={colors.textMuted}>
          {t('rental.stops', { count: stops.length, most: LIMITS.stops })}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -space.sm, paddingLeft: space.md, paddingRight: space.xs },
  number: { minWidth: 20, flexShrink: 0 },
  wide: { flex: 1 },
  add: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingRight: space.md },
});
