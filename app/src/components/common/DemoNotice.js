import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { useConfig } from '../../store/resources/service';
import { Tag } from './Tag';

export function DemoNotice({ style }) {
  const { t } = useTranslation();
  if (!useConfig().data?.demo) return null;
  return (
    <Tag text={t('common.demo')} ink={colors.warningText} fill={colors.warningTint} style={[styles.pill, style]} />
  );
}

const styles = StyleSheet.create({ pill: { alignSelf: 'center', flexShrink: 0, textAlign: 'center' } });
