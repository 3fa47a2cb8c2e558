import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { describeClass } from '../../utils/describeOffer';
import { formatFareRange, formatMoney } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DetailTable } from '../common/DetailTable';
import { Sheet } from '../common/Sheet';

/** A button that opens what the offers are measured against: each class's estimate and allowed range. */
export function FareGuide({ fares }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  return (
    <>
      <Button compact variant="ghost" title={t('offers.guide.title')} onPress={() => setOpen(true)} />
      <Sheet visible={open} onClose={() => setOpen(false)} title={t('offers.guide.title')}>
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
    </>
  );
}
