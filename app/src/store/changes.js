import { useMutation } from '@tanstack/react-query';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { queryClient } from '../lib/queryClient';
import { randomKey } from '../lib/randomKey';
import { Refusal } from '../lib/Refusal';
import { api } from '../services/api';
import { serverNow } from '../services/serverClock';
import { untilReconnected } from './connectionStore';
import { createRiderStore } from './riderData';

const ASK_AGAIN_MS = 2000;
// The server forgets a key after a day, and would then deny a change that it did make.
const ASKABLE_MS = 23 * 60 * 60_000;
const UNKNOWN = new Refusal({ code: 'OUTCOME_UNKNOWN', status: 202 });

/**
 * Changes with no outcome yet, or with a failure that no screen has shown, by their slot. Each is
 * `{name, key, variables, sentAt, state}`, in the state "sending", "unknown" or "failed" (with the refusal's `code`).
 */
export const useUnsettled = createRiderStore(() => ({}), { name: 'unsettledChanges', version: 1 });

const changes = new Map();

export const slotOf = ({ name }, subject) => (subject ? `${name} ${subject}` : name);
const callIn = (slot) => useUnsettled.getState()[slot];
const isOpen = (call) => Boolean(call) && call.state !== 'failed';
const record = (slot, call) => useUnsettled.setState({ [slot]: call });
const forget = (slot) => useUnsettled.setState(({ [slot]: _, ...others }) => others, true);

export function dismissFailure(slot) {
  if (callIn(slot)?.state === 'failed') forget(slot);
}

/**
 * Something that the rider can ask of the server. `call(variables)` gives `{method?, url, data?}`, a POST by default.
 * `onAnswer(answer, variables)` and `onRefusal(refusal, variables)` put the caches right, with or without a screen.
 * The server keeps no answer of a PUT or DELETE: `reread(variables)` stands in for a lost one, by default a PUT's GET.
 * `variables` are saved on the phone, so they must be JSON. A call made with no session is `keyless`.
 */
export function defineChange(change) {
  changes.set(change.name, change);
  return change;
}

const transmit = (change, { key, variables }, headers) =>
  api.request({ method: 'post', ...change.call(variables), headers: { 'Idempotency-Key': key, ...headers } });

async function probe(change, call) {
  const answer = await transmit(change, call, { 'Idempotency-Probe': '1' });
  const { method = 'post', url } = change.call(call.variables);
  if (method === 'post') return answer;
  if (change.reread) return change.reread(call.variables);
  return method === 'put' ? api.get(url) : undefined;
}

/** Asks what became of a call until the server says. A probe never acts, so nothing happens behind the rider's back. */
async function askUntilKnown(change, slot, call, cause) {
  record(slot, { ...call, state: 'unknown' });
  while (callIn(slot)?.key === call.key) {
    try {
      return await probe(change, call);
    } catch (refusal) {
      // A server that said it was busy has given the better reason.
      if (refusal.code === 'NOT_DONE' && cause?.status) throw cause;
      if (!refusal.outcomeUnknown && refusal.status !== 429) throw refusal;
    }
    await untilReconnected(ASK_AGAIN_MS);
  }
  throw new Refusal({ code: 'UNAUTHORIZED', status: 401 });
}

async function settle(change, slot, call, outcome) {
  try {
    const answer = await outcome;
    await change.onAnswer?.(answer, call.variables);
    if (callIn(slot)?.key === call.key) forget(slot);
    return answer;
  } catch (error) {
    // A call that is no longer recorded was of a rider who has signed out.
    if (callIn(slot)?.key === call.key) {
      if (callIn(slot).state === 'unknown') record(slot, { ...call, state: 'failed', code: error.code });
      else forget(slot);
      if (error instanceof Refusal) change.onRefusal?.(error, call.variables);
    }
    throw error;
  }
}

function send(change, slot, call) {
  const outcome = transmit(change, call).catch((error) => {
    if (change.keyless || !error.outcomeUnknown || callIn(slot)?.key !== call.key) throw error;
    return askUntilKnown(change, slot, call, error);
  });
  return settle(change, slot, call, outcome);
}

function throwUnlessRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
}

/** Takes up the changes that were under way when the app was last closed. */
export function resumeChanges() {
  for (const [slot, call] of Object.entries(useUnsettled.getState())) {
    const change = changes.get(call.name);
    if (!change || change.keyless || serverNow() - call.sentAt > ASKABLE_MS) forget(slot);
    else if (isOpen(call)) settle(change, slot, call, askUntilKnown(change, slot, call)).catch(throwUnlessRefusal);
  }
}

/**
 * A screen's handle on a change. One runs at a time for each `subject`, such as a booking's id, across screens and
 * relaunches. While its answer is lost it is `unknown` and still `busy`, and `error` says so.
 * `run(variables)` resolves to the answer, or to undefined. The two callbacks run only while the screen is mounted.
 */
export function useChange(change, { subject, onSuccess, onError } = {}) {
  const slot = slotOf(change, subject);
  const call = useUnsettled((calls) => calls[slot]);
  const { mutateAsync, reset, data, error, variables, isPending } = useMutation(
    { mutationKey: [change.name], mutationFn: (sent) => send(change, sent.slot, sent.call), networkMode: 'always' },
    queryClient,
  );
  const callbacks = useRef(null);
  useLayoutEffect(() => void (callbacks.current = { onSuccess, onError }));

  const run = useCallback(
    async (variables) => {
      if (isOpen(callIn(slot))) return undefined;
      const call = { name: change.name, key: randomKey(), variables, sentAt: serverNow(), state: 'sending' };
      record(slot, call);
      return mutateAsync(
        { slot, call },
        {
          onSuccess: (answer) => callbacks.current.onSuccess?.(answer, variables),
          onError(refusal) {
            dismissFailure(slot);
            if (refusal instanceof Refusal) callbacks.current.onError?.(refusal, variables);
          },
        },
      ).catch(throwUnlessRefusal);
    },
    [change, slot, mutateAsync],
  );
  const clear = useCallback(() => {
    if (!isOpen(callIn(slot))) reset();
  }, [slot, reset]);

  const unknown = call?.state === 'unknown';
  const latest = isOpen(call) ? call : variables?.call;
  return {
    run,
    retry: () => run(latest.variables),
    reset: clear,
    busy: isPending || isOpen(call),
    unknown,
    error: unknown ? UNKNOWN : error,
    result: data,
    variables: latest?.variables,
  };
}
