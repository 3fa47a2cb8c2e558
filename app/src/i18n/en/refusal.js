import { REFUSALS } from '@citycab/core/refusals.js';

export default {
  ...Object.fromEntries(Object.entries(REFUSALS).map(([code, [, message]]) => [code, message])),
  NO_ANSWER: 'No answer from the server. Check your connection and try again.',
};
