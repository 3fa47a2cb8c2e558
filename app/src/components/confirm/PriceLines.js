import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { AppText } from '../common/AppText';
import { DetailTable } from '../common/DetailTable';

/** How the amount on the button is made up, and what could still change it. */
export function PriceLines({ price, promo, payer, promise }) {
  const { t } = useTranslation();
  return (
    <>
      {promo && (
        <DetailTable
          rows={[
            { label: t('confirm.fare'), value: price.fare },
            { label: t('confirm.discount', promo), value: price.discount, color: colors.successText },
            {
              label: t(payer === 'company' ? 'confirm.companyPays' : 'confirm.payable'),
              value: price.payable,
              strong: true,
            },
          ]}
        />
      )}
      <AppText variant="caption" color={colors.textMuted}>
        {t(`confirm.promise.${promise}`)}
      </AppText>
    </>
  );
}
