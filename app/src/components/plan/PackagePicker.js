import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../constants/layout';
import { useNarrowScreen } from '../../hooks/screenRoom';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';

export function PackagePicker({ offerings, selected, onChoose }) {
  const { t } = useTranslation();
  const isNarrow = useNarrowScreen();
  return (
    <Row wrap role="radiogroup" aria-label={t('rental.package')} style={styles.packages}>
      {offerings.map((each) => (
        <Chip
          key={each.id}
          label={t(`packageKind.${each.kind}`)}
          detail={t('rental.allowance', { hours: each.hours, km: each.includedKm })}
          selected={each === selected}
          onPress={() => onChoose(each)}
          style={[styles.package, isNarrow && styles.half]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  packages: { alignItems: 'stretch' },
  package: { flexGrow: 1, paddingHorizontal: space.xs, borderRadius: radius.lg },
  half: { minWidth: '45%' },
});
