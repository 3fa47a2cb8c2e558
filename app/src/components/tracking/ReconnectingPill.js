import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, shadow, space } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

export function ReconnectingPill() {
  const { t } = useTranslation();
  return (
    <Row style={styles.pill}>
      <ActivityIndicator color={colors.warningText} aria-hidden />
      <AppText variant="label" color={colors.warningText} role="status" aria-live="polite">
        {t('tracking.reconnecting')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.warningTint,
    ...shadow.raised,
  },
});
