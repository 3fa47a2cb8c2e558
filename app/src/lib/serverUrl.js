import { serverOrigin } from './serverOrigin';

/** A path on our server as a whole address. Whole addresses pass through. */
export const serverUrl = (path) => (path.startsWith('/') ? serverOrigin() + path : path);
