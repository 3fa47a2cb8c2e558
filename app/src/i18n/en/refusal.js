import { REFUSALS } from '@citycab/core/refusals.js';

export default {
  ...Object.fromEntries(Object.entries(REFUSALS).map(([code, [, message]]) => [code, message])),
  OUTCOME_UNKNOWN: 'We cannot tell yet whether that went through. We will tell you as soon as we know.',
  NO_ANSWER: 'No answer from the server. Check your connection and try again.',
};
