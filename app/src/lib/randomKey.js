import { getRandomValues } from 'expo-crypto';

// Not randomUUID: a browser withholds that from a page served over plain HTTP on a local network.
export const randomKey = () => getRandomValues(new Uint32Array(4)).join('-');
