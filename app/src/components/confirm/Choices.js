import { View } from 'react-native';
import { PaymentMethodPicker } from '../payment/PaymentMethodPicker';
import { BusinessSwitch } from './BusinessSwitch';
import { PassengerRow } from './PassengerRow';
import { PromoField } from './PromoField';

/** Payment, promo code, business and passenger, from `useChoices`. */
export function Choices({ choices, locked }) {
  const { payment, promoText, promoCheck, isBusiness, business, passenger, choose } = choices;
  return (
    <View>
      <PaymentMethodPicker value={payment} onChange={(next) => choose({ payment: next })} disabled={locked} />
      <PromoField
        value={promoText}
        onChange={(next) => choose({ promoText: next })}
        check={promoCheck}
        disabled={locked}
      />
      <BusinessSwitch
        value={isBusiness}
        profile={business}
        onChange={(next) => choose({ isBusiness: next })}
        disabled={locked}
      />
      <PassengerRow value={passenger} onChange={(next) => choose({ passenger: next })} disabled={locked} />
    </View>
  );
}
