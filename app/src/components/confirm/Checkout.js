import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/colors';
import { choose } from '../../store/choicesStore';
import { AppText } from '../common/AppText';
import { DetailTable } from '../common/DetailTable';
import { PaymentMethodPicker } from '../payment/PaymentMethodPicker';
import { BusinessSwitch } from './BusinessSwitch';
import { PromoField } from './PromoField';
import { ConfirmPart } from './ConfirmPart';

/** The rider's choices, and the `price` that follows from them. */
export function Checkout({ choices, price, promise, locked }) {
  const { t } = useTranslation();
  const { payment, promoText, promoCheck, promo, isBusiness } = choices;

  return (
    <>
      <ConfirmPart>
        <View>
          <PaymentMethodPicker value={payment} onChange={(next) => choose({ payment: next })} disabled={locked} />
          <BusinessSwitch value={isBusiness} onChange={(next) => choose({ isBusiness: next })} disabled={locked} />
        </View>
        <PromoField
          value={promoText}
          onChange={(next) => choose({ promoText: next })}
          check={promoCheck}
          disabled={locked}
        />
      </ConfirmPart>
      <ConfirmPart>
        <DetailTable
          rows={[
            { label: t('confirm.fare'), value: price.fare },
            promo && { label: t('confirm.discount', promo), value: price.discount, color: colors.successText },
            { label: t('confirm.payable'), value: price.payable, strong: true },
          ]}
        />
        <AppText variant="caption" color={colors.textMuted}>
          {t(`confirm.promise.${promise}`)}
        </AppText>
      </ConfirmPart>
    </>
  );
}
