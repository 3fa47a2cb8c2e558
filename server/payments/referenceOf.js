import { hash } from 'node:crypto';

/**
 * A gateway reference that follows from its parts alone. A server restored from a backup therefore repeats the
 * references that it has forgotten, and the gateway repeats its answers instead of moving the money again.
 */
export const referenceOf = (...parts) => hash('sha256', parts.join(' ')).slice(0, 32);
