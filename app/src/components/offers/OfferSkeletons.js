import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { Skeleton } from '../common/Skeleton';

export function OfferSkeletons() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {[0, 1, 2, 3].map((card) => (
        <Skeleton key={card} height={104} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md } });
