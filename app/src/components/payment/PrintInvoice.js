import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../store/connectionStore';
import { usePrintInvoice } from '../../store/resources/payments';
import { useConfig } from '../../store/resources/service';
import { Button } from '../common/Button';
import { RefusalNotice } from '../common/RefusalNotice';

export function PrintInvoice({ booking }) {
  const { t } = useTranslation();
  const online = useOnline();
  const isTaxed = Boolean(useConfig().data?.company?.gstin);
  const print = usePrintInvoice();

  return (
    <>
      <RefusalNotice error={print.error} />
      <Button
        compact
        variant="secondary"
        icon={Printer}
        title={t(isTaxed ? 'receipt.printInvoice' : 'receipt.printBill')}
        busy={print.isPending}
        disabled={!online}
        onPress={() => print.mutate(booking.id)}
      />
    </>
  );
}
