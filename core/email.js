import { LIMITS } from './limits.js';
import { withoutMarks } from './typedText.js';

// One bare address only: commas, brackets and line breaks could add recipients to a mail.
const ADDRESS = /^[\w.!#$%&'*+/=?^`{|}~-]+@(?:[a-z0-9-]+\.)+[a-z][a-z0-9-]+$/i;

/** The trimmed e-mail address, or null. */
export function parseEmail(text) {
  const email = withoutMarks(text).trim();
  return email.length <= LIMITS.email && ADDRESS.test(email) ? email : null;
}
