import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { describeClass } from '../../utils/describeOffer';
import { formatFareRange, formatMoney } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DetailTable } from '../common/DetailTable';
import { Sheet } from '../common/Sheet';

/** What the offers are measured against: each class's estimate and allowed range. */
export const FareGuide = memo(function FareGuide({ fares, visible, onClose }) {
  const { t } = useTranslation();

  return (
    <Sheet visible={visible} onClose={onClose} title={t('offers.guide.title')}>
      <AppText color={colors.textMuted}>{t('offers.guide.text')}</AppText>
      {fares.map(({ carClass, estimate, low, high }) => (
        <Card key={carClass}>
          <AppText variant="strong">{describeClass(carClass)}</AppText>
          <DetailTable
            rows={[
              { label: t('offers.guide.estimate'), value: formatMoney(estimate) },
              { label: t('offers.guide.range'), value: formatFareRange(low, high) },
            ]}
          />
        </Card>
      ))}
    </Sheet>
  );
});
