import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../store/connectionStore';
import { formatMoney } from '../../utils/format';
import { choiceOf, optionFor, wayOf } from '../../utils/paymentChoices';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { RefusalNotice } from '../common/RefusalNotice';
import { ScanSheet } from '../scanner/ScanSheet';

const BY_QR = choiceOf('bharat_qr');

/** The button that pays an unpaid trip, under the reason why the last try did not. `payment` is usePayment's. */
export function PayActions({ booking, payment: { options, choice, choose, failed, pay } }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [isScanning, setScanning] = useState(false);
  const amount = formatMoney(booking.amountDue);
  const takesQr = Boolean(optionFor(options, BY_QR));
  const paysByQr = choice.paymentMethod === BY_QR.paymentMethod;
  const showsFailure = failed && !pay.error && !pay.busy;

  function scan() {
    choose(BY_QR);
    setScanning(true);
  }

  return (
    <>
      <RefusalNotice error={pay.error} onRetry={pay.retry} />
      {showsFailure && (
        <Notice
          tone="danger"
          text={[
            t(`payment.failed.${wayOf(failed)}`, { provider: failed.walletProvider }),
            t(takesQr ? 'payment.tryCashOrQr' : 'payment.tryCash'),
          ].join(' ')}
        />
      )}
      <Button
        title={t(`payment.pay.${choice.paymentMethod}`, { amount })}
        icon={paysByQr ? ScanLine : undefined}
        busy={pay.busy}
        meaning={`${choice.paymentMethod} ${choice.walletId} ${amount}`}
        disabledReason={online ? undefined : t('payment.offline')}
        onPress={paysByQr ? scan : () => pay.run(choice)}
      />
      {showsFailure && takesQr && !paysByQr && (
        <Button
          compact
          variant="secondary"
          icon={ScanLine}
          title={t('payment.scanQr')}
          disabled={!online}
          onPress={scan}
        />
      )}
      <ScanSheet
        visible={isScanning}
        title={t('payment.pay.bharat_qr', { amount })}
        text={t('payment.scanHow')}
        demo={{ code: 'paymentQr', driverId: booking.driverId }}
        onClose={() => setScanning(false)}
        onCode={(qr) => pay.run(BY_QR, qr)}
      />
    </>
  );
}
