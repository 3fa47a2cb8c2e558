import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';

export function Loading() {
  const { t } = useTranslation();
  return <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxl } });
