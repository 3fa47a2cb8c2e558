import { useState } from 'react';
import { useAfterClose } from './useAfterClose';

/** `ask()` opens the ConfirmDialog that is given `dialog`. On a yes, `step` is taken once that has closed. */
export function useAskFirst(step) {
  const [visible, setVisible] = useState(false);
  const close = () => setVisible(false);
  const { closeThen, onClosed } = useAfterClose(close);

  return {
    ask: () => setVisible(true),
    dialog: { visible, onConfirm: () => closeThen(step), onCancel: close, onClosed },
  };
}
