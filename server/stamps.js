import { randomUUID } from 'node:crypto';
import { uuidv7 } from 'uuidv7';

export const isoTime = (milliseconds) => new Date(milliseconds).toISOString();

/** A device's own reading of the time, in milliseconds. A missing or future one counts as now. */
export const reportedTime = (instant, now) => (instant ? Math.min(Date.parse(instant), now) : now);

/** Ids sort by time, which pages lists without another column and keeps inserts at the end of an index. */
export const newId = () => uuidv7();

export const newSecret = () => randomUUID().replaceAll('-', '');

/** Sorts after every id, for the first page of a list. */
export const NEWEST = 'z';
