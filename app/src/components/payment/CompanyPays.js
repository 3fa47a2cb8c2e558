import { useTranslation } from 'react-i18next';
import { BY_COMPANY } from '../../utils/paymentChoices';
import { PaymentOptionRow } from './PaymentOptionRow';

/** Stands where the payment mode would, on a trip whose payer is the company. */
export function CompanyPays({ company }) {
  const { t } = useTranslation();
  return <PaymentOptionRow option={{ choice: BY_COMPANY }} subtitle={t('payment.companyPays', { company })} />;
}
