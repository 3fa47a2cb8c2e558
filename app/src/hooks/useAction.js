import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Refusal } from '../lib/Refusal';
import { createSender } from '../services/createSender';

const IDLE = { busy: false, error: null, result: undefined };

/**
 * Something that the rider asks of the server. `perform(send, ...args)` makes the calls, through a `send` that
 * makes a repeated POST safe. Taps while it runs are ignored, and a refusal becomes `error`.
 */
export function useAction(perform, { onSuccess, onError } = {}) {
  const [send] = useState(createSender);
  const [state, setState] = useState(IDLE);
  const attempt = useRef({ running: false, args: [] });
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { perform, onSuccess, onError };
  });

  const run = useCallback(
    async (...args) => {
      if (attempt.current.running) return undefined;
      attempt.current = { running: true, args };
      setState({ ...IDLE, busy: true });
      try {
        const result = await latest.current.perform(send, ...args);
        await latest.current.onSuccess?.(result, ...args);
        setState({ ...IDLE, result });
        return result;
      } catch (error) {
        setState({ ...IDLE, error });
        if (!(error instanceof Refusal)) throw error;
        latest.current.onError?.(error, ...args);
        return undefined;
      } finally {
        attempt.current.running = false;
      }
    },
    [send],
  );
  const retry = useCallback(() => run(...attempt.current.args), [run]);
  const reset = useCallback(() => setState((now) => (now.busy ? now : IDLE)), []);

  return { ...state, run, retry, reset };
}
