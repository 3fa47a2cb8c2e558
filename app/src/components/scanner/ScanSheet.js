import { useEffect, useRef } from 'react';
import { useAfterClose } from '../../hooks/useAfterClose';
import { Sheet } from '../common/Sheet';
import { DemoCode } from './DemoCode';
import { Viewfinder } from './Viewfinder';

/**
 * Reads one QR code each time it is opened, and hands it to `onCode` once it has closed.
 * `demo`, `{code: 'tagQr' | 'paymentQr', driverId?}`, says which simulated cab's code the demo offers.
 */
export function ScanSheet({ visible, title, text, demo, onClose, onCode }) {
  const { closeThen, onClosed } = useAfterClose(onClose);
  // A ref, because the camera reports a code many times before the next render, and even after it is closed.
  const isWaiting = useRef(false);
  useEffect(() => {
    isWaiting.current = visible;
  }, [visible]);

  function read(code) {
    if (!isWaiting.current) return;
    isWaiting.current = false;
    closeThen(() => onCode(code));
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onClosed={onClosed}>
      <Viewfinder hint={text} isActive={visible} onRead={read} />
      <DemoCode {...demo} onUse={read} />
    </Sheet>
  );
}
