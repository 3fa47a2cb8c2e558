import { useRef } from 'react';
import { colors } from '../../constants/colors';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { DemoCode } from './DemoCode';
import { Viewfinder } from './Viewfinder';

/**
 * Reads one QR code each time it is opened, and hands it to `onCode` once it has closed.
 * `demo`, `{code: 'tagQr' | 'paymentQr', driverId?}`, says which simulated cab's code the demo offers.
 */
export function ScanSheet({ visible, title, text, demo, onClose, onCode }) {
  // A ref, because the camera reports a code many times before the next render.
  const firstCode = useRef(null);

  function read(code) {
    if (firstCode.current !== null) return;
    firstCode.current = code;
    onClose();
  }

  function handOver() {
    const code = firstCode.current;
    firstCode.current = null;
    if (code !== null) onCode(code);
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onClosed={handOver}>
      <AppText color={colors.textMuted}>{text}</AppText>
      <Viewfinder isActive={visible} onRead={read} />
      <DemoCode {...demo} onUse={read} />
    </Sheet>
  );
}
