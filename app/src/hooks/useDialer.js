import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dial } from '../services/dial';

/** `call(number)` opens the dialer. On a device without one, `problem` gives the number to dial elsewhere. */
export function useDialer() {
  const { t } = useTranslation();
  const [undialled, setUndialled] = useState(null);

  function call(number) {
    setUndialled(null);
    dial(number).catch(() => setUndialled(number));
  }

  return { call, problem: undialled && t('sos.noDialer', { number: undialled }) };
}
