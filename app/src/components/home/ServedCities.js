import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { useConfig } from '../../store/resources/service';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';

/** For a rider who is in none of our cities: which they are. In the demo, a tap starts from one's centre. */
export function ServedCities({ cities, onPickup }) {
  const { t } = useTranslation();
  const isDemo = useConfig().data?.demo;
  const served = cities.filter(({ active }) => active);

  if (!isDemo) {
    const names = served.map(({ name }) => name).join(', ');
    return <AppText color={colors.textMuted}>{t('home.servedCities', { cities: names })}</AppText>;
  }
  return (
    <>
      <AppText variant="label" color={colors.textMuted}>
        {t('home.pickCity')}
      </AppText>
      <Row wrap>
        {served.map(({ id, name, center }) => (
          <Chip
            key={id}
            role="button"
            label={name}
            onPress={() => onPickup({ ...center, label: t('home.cityCentre', { city: name }), address: name })}
            style={styles.city}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ city: { flexGrow: 1, minWidth: '30%' } });
