let offsetMs = 0;

/** The server's time in milliseconds, however the phone's clock is set. */
export const serverNow = () => Date.now() + offsetMs;

/** The server read its clock between our two readings, which bounds the offset. A slow answer thus never worsens it. */
export function learnServerTime(serverTime, sentAt, receivedAt) {
  const serverMs = Date.parse(serverTime);
  offsetMs = Math.min(Math.max(offsetMs, serverMs - receivedAt), serverMs - sentAt);
}
