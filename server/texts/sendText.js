import { neverConnected, postJson } from '../http/postJson.js';

export const SMS_TIMEOUT_MS = 10_000;

/** Hands the gateway a message made by `writeText`. Throws unless the gateway takes it. */
export const sendText = ({ smsUrl }, message) => postJson(smsUrl, message, SMS_TIMEOUT_MS);

/** Whether a failure means that nothing went out. After a silence or a dropped line, the text may have. */
export const wasNotSent = (error) => neverConnected(error) || (error.status !== undefined && error.status !== 504);
