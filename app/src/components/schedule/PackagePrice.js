import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../utils/format';
import { packageRows } from '../../utils/packageRows';
import { Card } from '../common/Card';
import { DetailTable } from '../common/DetailTable';

/** A rental's one price, with what it covers and what is added beyond that. */
export function PackagePrice({ fare: { estimate, tariff } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <DetailTable
        rows={[
          { label: t('confirm.fareMode.rental'), value: formatMoney(estimate), strong: true },
          ...packageRows(tariff),
        ]}
      />
    </Card>
  );
}
