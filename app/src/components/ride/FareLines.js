import { useTranslation } from 'react-i18next';
import { formatDistance, formatDuration, formatMoney } from '../../utils/format';
import { DetailTable } from '../common/DetailTable';

const QUANTITIES = { distance: formatDistance, daily_minimum: formatDistance, time: formatDuration };

/** The parts of a fare, and under them any `totals`, given as rows of a DetailTable. */
export function FareLines({ lines, totals = [] }) {
  const { t } = useTranslation();
  const rows = lines.map(({ kind, amount, quantity }) => ({
    label: t(`fareLine.${kind}`, { quantity: QUANTITIES[kind]?.(quantity) ?? quantity }),
    value: formatMoney(amount),
  }));
  return <DetailTable rows={[...rows, ...totals]} />;
}
