import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { formatRating } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

export function RatingBadge({ rating }) {
  const { t } = useTranslation();
  const shown = formatRating(rating);
  return (
    <Row gap={space.xs} accessible role="img" aria-label={t('common.rated', { rating: shown })} style={styles.badge}>
      <Star size={13} color={colors.warning} fill={colors.warning} />
      <AppText variant="label" color={colors.warningText}>
        {shown}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.warningTint,
  },
});
