import { i18n } from '../i18n';
import { formatMoney } from './format';

/** A rental package and its extra rates, as rows of a DetailTable. */
export const packageRows = (tariff) => [
  { label: i18n.t(`packageKind.${tariff.kind}`), value: i18n.t('confirm.includes', tariff) },
  {
    label: i18n.t('confirm.beyond'),
    value: i18n.t('confirm.extraRates', { km: formatMoney(tariff.extraKm), hour: formatMoney(tariff.extraHour) }),
  },
];
