import { EventEmitter } from 'node:events';

/** Carries what has happened to every server's listeners: this one's at once, the others' through a relay. */
export function createBus() {
  const listeners = new EventEmitter();
  let relay = null;
  return {
    on: (topic, listener) => listeners.on(topic, listener),
    deliver: (topic, message) => listeners.emit(topic, message),
    publish(topic, message) {
      listeners.emit(topic, message);
      relay?.(topic, message);
    },
    relayThrough(send) {
      relay = send;
    },
  };
}
