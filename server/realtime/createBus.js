import { EventEmitter } from 'node:events';

const REMEMBERED = 20_000;

/** Returns a function that says whether a key is new, remembering at least the latest `REMEMBERED` of them. */
function createNoveltyCheck() {
  let [recent, older] = [new Set(), new Set()];
  return (key) => {
    if (recent.has(key) || older.has(key)) return false;
    if (recent.add(key).size === REMEMBERED) [recent, older] = [new Set(), recent];
    return true;
  };
}

/**
 * Carries what has happened to every server's listeners: this one's at once, the others' through a relay.
 * A message with a `once` key is heard once, however often it is published.
 */
export function createBus() {
  const listeners = new EventEmitter();
  const isNew = createNoveltyCheck();
  let relay = null;

  function deliver(topic, message) {
    if (message?.once === undefined || isNew(message.once)) listeners.emit(topic, message);
  }

  return {
    on: (topic, listener) => listeners.on(topic, listener),
    deliver,
    publish(topic, message) {
      deliver(topic, message);
      relay?.(topic, message);
    },
    relayThrough(send) {
      relay = send;
    },
  };
}
