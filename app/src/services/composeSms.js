import { sendSMSAsync } from 'expo-sms';

/**
 * Opens the phone's message composer. Resolves, once the rider is back, to "sent", "cancelled" or "unknown"
 * (Android's only answer), and rejects on a device that cannot text.
 */
export async function composeSms(numbers, text) {
  const { result } = await sendSMSAsync(numbers, text);
  return result;
}
