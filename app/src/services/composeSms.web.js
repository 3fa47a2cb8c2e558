import { openURL } from 'expo-linking';

/** Hands the message to the device's composer through an sms: link. A browser never learns what became of it. */
export async function composeSms(numbers, text) {
  // Android looks for the body after "?" and iOS after "&".
  await openURL(`sms:${numbers.join(',')}?&body=${encodeURIComponent(text)}`);
  return 'unknown';
}
