import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { size, space } from '../../constants/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

export function ScreenHeader({ title, subtitle, onBack, right }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(({ routes }) => routes[0].key === key);
  const goBack = onBack ?? (isFirst ? null : () => navigation.goBack());

  return (
    <Row gap={space.xs} style={styles.header}>
      {goBack && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={goBack} />}
      <View style={[styles.titles, !goBack && styles.indented]}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={colors.textMuted} numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.button, paddingLeft: space.xs, paddingRight: space.md, paddingVertical: space.xs },
  titles: { flex: 1 },
  indented: { paddingLeft: space.md },
});
