import { openURL } from 'expo-linking';

/** Opens the phone's dialer with the number filled in. Needs no network. */
export const dial = (number) => openURL(`tel:${number.replace(/\s/g, '').replaceAll('#', '%23')}`);
