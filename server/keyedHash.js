import { createHmac } from 'node:crypto';

/** Keyed, because a plain hash of a few digits is undone in seconds by anyone who can read the database. */
export const keyedHash = ({ dispatchKey }, text) => createHmac('sha256', dispatchKey).update(text).digest('hex');
