import { useLayoutEffect, useRef } from 'react';
import { wholeSeconds } from '../../hooks/clock';
import { onTick } from '../../services/onTick';
import { serverNow } from '../../services/serverClock';
import { AppText } from '../common/AppText';

// Written straight into the page: rendering every card's countdown each second kept a slow phone busy.
export function SecondsText({ deadline, describe, ...text }) {
  const element = useRef(null);

  useLayoutEffect(() => {
    const words = element.current.appendChild(new Text());
    let shown;
    function write() {
      const seconds = wholeSeconds(deadline - serverNow());
      if (seconds !== shown) words.data = describe(seconds);
      shown = seconds;
    }
    write();
    const stopTicking = onTick(write);
    return () => {
      stopTicking();
      words.remove();
    };
  }, [deadline, describe]);

  return <AppText ref={element} {...text} />;
}
