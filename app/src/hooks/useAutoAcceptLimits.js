import { parseRupees } from '@citycab/core/money.js';
import { withLatinDigits } from '@citycab/core/typedText.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../utils/format';

const USUAL_WAIT_MIN = 10;
const LONGEST_WAIT_MIN = 120;

const rupeesFor = (paise) => Math.ceil(paise / 100);

function useLimit({ start, least, most, step, explain }) {
  const [text, setText] = useState(String(start));
  const hundredths = parseRupees(withLatinDigits(text).replace(/[₹,\s]/g, ''));
  const typed = hundredths === null ? NaN : hundredths / 100;
  const isValid = Number.isInteger(typed) && typed >= least && typed <= most;

  function stepBy(direction) {
    const steps = direction > 0 ? Math.floor(typed / step) + 1 : Math.ceil(typed / step) - 1;
    setText(String(Number.isNaN(typed) ? start : Math.min(most, Math.max(least, steps * step))));
  }

  return { text, setText, stepBy, value: isValid ? typed : null, error: isValid ? undefined : explain(least, most) };
}

/**
 * The top `fare` in rupees and the longest `wait` in minutes, as fields. They start from those in force, or else
 * from the lowest estimate. `limits` is both as the server takes them, once both are valid.
 */
export function useAutoAcceptLimits({ fares, autoAccept }) {
  const { t } = useTranslation();
  const [estimate, low] = ['estimate', 'low'].map((figure) => Math.min(...fares.map((fare) => fare[figure])));
  const high = Math.max(...fares.map((fare) => fare.high));

  const fare = useLimit({
    start: rupeesFor(autoAccept?.maxFare ?? estimate),
    least: rupeesFor(low),
    most: rupeesFor(high),
    step: estimate < 100_000 ? 10 : 100,
    explain: (least, most) =>
      t('autoAccept.fareOutOfRange', { least: formatMoney(least * 100), most: formatMoney(most * 100) }),
  });
  const wait = useLimit({
    start: autoAccept?.maxEtaMin ?? USUAL_WAIT_MIN,
    least: 1,
    most: LONGEST_WAIT_MIN,
    step: 1,
    explain: (least, most) => t('autoAccept.waitOutOfRange', { least, most }),
  });

  return { fare, wait, limits: fare.value && wait.value && { maxFare: fare.value * 100, maxEtaMin: wait.value } };
}
