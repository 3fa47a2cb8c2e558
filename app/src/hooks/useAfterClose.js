import { useRef } from 'react';

/** `closeThen(step)` closes a sheet and takes the step once it has gone. Give `onClosed` to that sheet. */
export function useAfterClose(close) {
  const nextStep = useRef(null);

  return {
    closeThen(step) {
      nextStep.current = step;
      close();
    },
    onClosed() {
      const step = nextStep.current;
      nextStep.current = null;
      step?.();
    },
  };
}
