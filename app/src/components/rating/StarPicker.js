import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const STARS = [1, 2, 3, 4, 5];

export function StarPicker({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View>
      <View role="radiogroup" aria-label={t('rateTrip.stars')} style={styles.stars}>
        {STARS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            label={t('rateTrip.star', { count })}
            aria-checked={count === value}
            onPress={() => onChange(count)}
            style={styles.star}
          >
            <Star
              size={40}
              strokeWidth={1.5}
              color={count <= value ? colors.warning : colors.borderStrong}
              fill={count <= value ? colors.warning : 'none'}
            />
          </Touchable>
        ))}
      </View>
      <AppText variant="strong" color={value ? colors.warningText : colors.textMuted} center>
        {t(value ? `rateTrip.word.${value}` : 'rateTrip.tapAStar')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: { padding: space.sm },
});
