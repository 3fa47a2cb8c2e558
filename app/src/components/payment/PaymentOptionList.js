import { View } from 'react-native';
import { isSameChoice } from '../../utils/paymentChoices';
import { PaymentOptionRow } from './PaymentOptionRow';

export function PaymentOptionList({ label, options, value, onChange, disabled }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <PaymentOptionRow
          key={option.choice.walletId ?? option.choice.paymentMethod}
          option={option}
          selected={isSameChoice(option.choice, value)}
          disabled={disabled}
          onPress={() => onChange(option.choice)}
        />
      ))}
    </View>
  );
}
