import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { usePaymentOptions } from '../../hooks/usePaymentOptions';
import { CASH, choiceOf, isSameChoice, optionFor } from '../../utils/paymentChoices';
import { optionText } from '../../utils/paymentText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { PaymentOptionList } from './PaymentOptionList';
import { PaymentOptionRow } from './PaymentOptionRow';
import { WalletsToLink } from './WalletsToLink';

/** One row showing `value`, `{paymentMethod, walletId}`, that opens the other ways to pay for `trip`, a booking or an offer. */
export function PaymentMethodPicker({ value, trip, onChange, disabled }) {
  const { t } = useTranslation();
  const { options, canLinkWallet, isComplete } = usePaymentOptions(trip);
  const [isOpen, setOpen] = useState(false);
  const [isLinking, setLinking] = useState(false);
  const option = optionFor(options, value);
  const shown = option ?? { choice: value };

  // A saved choice can outlive its wallet, or the operator's gateway.
  const usable = option?.choice ?? CASH;
  useEffect(() => {
    if (isComplete && !isSameChoice(usable, value)) onChange(usable);
  });

  function choose(choice) {
    onChange(choice);
    setOpen(false);
  }

  if (options.length === 1 && option && !canLinkWallet) return <PaymentOptionRow option={option} />;
  return (
    <>
      <PaymentOptionRow
        option={shown}
        label={t('payment.changeMode', optionText(shown))}
        right={
          <AppText variant="label" color={colors.primaryDark}>
            {t('payment.change')}
          </AppText>
        }
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t(isLinking ? 'wallets.linkOne' : 'payment.mode')}
        onClose={() => setOpen(false)}
        onClosed={() => setLinking(false)}
      >
        {isLinking ? (
          <WalletsToLink onLinked={({ id }) => choose(choiceOf('wallet', id))} />
        ) : (
          <>
            <PaymentOptionList label={t('payment.mode')} options={options} value={value} onChange={choose} />
            {canLinkWallet && (
              <Button
                compact
                variant="secondary"
                icon={Plus}
                title={t('wallets.linkOne')}
                onPress={() => setLinking(true)}
              />
            )}
          </>
        )}
      </Sheet>
    </>
  );
}
