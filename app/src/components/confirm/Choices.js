import { View } from 'react-native';
import { CompanyPays } from '../payment/CompanyPays';
import { PaymentMethodPicker } from '../payment/PaymentMethodPicker';
import { BusinessSwitch } from './BusinessSwitch';
import { PassengerRow } from './PassengerRow';
import { PromoField } from './PromoField';

/** Payment, promo code, business and passenger, from `useChoices`. An `offer` narrows the ways to pay to its cab's. */
export function Choices({ choices, offer, locked }) {
  const { payment, promoText, promoCheck, isBusiness, business, payer, passenger, choose } = choices;
  return (
    <View>
      {payer === 'company' ? (
        <CompanyPays company={business.company} />
      ) : (
        <PaymentMethodPicker
          value={payment}
          trip={offer}
          onChange={(next) => choose({ payment: next })}
          disabled={locked}
        />
      )}
      <PromoField
        value={promoText}
        onChange={(next) => choose({ promoText: next })}
        check={promoCheck}
        disabled={locked}
      />
      <BusinessSwitch
        value={isBusiness}
        profile={business}
        payer={payer}
        onChange={(next) => choose({ isBusiness: next })}
        disabled={locked}
      />
      <PassengerRow value={passenger} onChange={(next) => choose({ passenger: next })} disabled={locked} />
    </View>
  );
}
