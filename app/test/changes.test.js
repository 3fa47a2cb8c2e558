import { act, renderHook } from '@testing-library/react-native';
import axios, { AxiosError, AxiosHeaders } from 'axios';
import { defineChange, resumeChanges, useChange, useUnsettled } from '../src/store/changes';
import { wipeRiderData } from '../src/store/riderData';

const HOUR_MS = 60 * 60_000;
const onAnswer = jest.fn();
const book = defineChange({ name: 'book', call: (data) => ({ url: '/bookings', data }), onAnswer });

/** Answers each call in turn with a body, `[status, code]` or null for silence. Gives what was sent. */
function answerWith(...answers) {
  const sent = [];
  axios.defaults.adapter = async (config) => {
    sent.push({ key: config.headers['Idempotency-Key'], isProbe: 'Idempotency-Probe' in config.headers });
    const answer = answers.shift();
    if (answer && !Array.isArray(answer)) return { status: 200, data: answer, headers: new AxiosHeaders(), config };
    throw new AxiosError('Failed', null, config, null, answer && { status: answer[0], data: { code: answer[1] } });
  };
  return sent;
}

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function run(change) {
  act(() => void change.current.run({}));
  await pass(10);
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await act(wipeRiderData);
  onAnswer.mockClear();
});

test('a lost answer is unknown on every screen, is asked after and never sent again', async () => {
  const sent = answerWith(null, [503, 'UNAVAILABLE'], [429, 'RATE_LIMITED'], { id: 'made' });
  const first = renderHook(() => useChange(book));
  await run(first.result);
  first.unmount();
  const { result } = renderHook(() => useChange(book));
  expect(result.current).toMatchObject({ busy: true, unknown: true, error: { code: 'OUTCOME_UNKNOWN' } });
  await run(result);

  await pass(5000);
  expect(result.current).toMatchObject({ busy: false, unknown: false, error: null });
  expect(onAnswer.mock.calls).toEqual([[{ id: 'made' }, {}]]);
  expect(sent).toEqual([false, true, true, true].map((isProbe) => ({ key: sent[0].key, isProbe })));
});

test('a 503 that did nothing is shown as itself, and the retry has a key of its own', async () => {
  const sent = answerWith([503, 'UNAVAILABLE'], [409, 'NOT_DONE'], { id: 'made' });
  const { result } = renderHook(() => useChange(book));
  await run(result);
  expect(result.current).toMatchObject({ busy: false, error: { code: 'UNAVAILABLE' } });
  expect(useUnsettled.getState()).toEqual({});
  await run(result);
  expect(sent[2]).toEqual({ key: expect.not.stringMatching(sent[0].key), isProbe: false });
});

test('after a relaunch a change is asked after, unless the server may have forgotten its key', async () => {
  const saved = (key, hoursAgo) => ({ name: 'book', key, sentAt: Date.now() - hoursAgo * HOUR_MS, state: 'sending' });
  useUnsettled.setState({ recent: saved('recent', 22), old: saved('old', 24) });
  const sent = answerWith([409, 'NOT_DONE']);
  resumeChanges();
  await pass(10);
  expect(sent).toEqual([{ key: 'recent', isProbe: true }]);
  expect(useUnsettled.getState()).toEqual({ recent: expect.objectContaining({ state: 'failed' }) });
});

test('signing out ends the asking', async () => {
  const sent = answerWith();
  await run(renderHook(() => useChange(book)).result);
  await act(wipeRiderData);
  await pass(10_000);
  expect(sent).toHaveLength(2);
  expect(useUnsettled.getState()).toEqual({});
});
