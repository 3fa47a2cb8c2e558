import { Share } from 'react-native';

/** Opens the system's share sheet. The web twin may resolve to "copied" instead. */
export async function shareText(message) {
  await Share.share({ message });
  return 'offered';
}
