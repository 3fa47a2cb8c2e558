import * as SecureStore from 'expo-secure-store';

const vault = (key) => ({
  read: () => SecureStore.getItemAsync(key),
  write: (text) => SecureStore.setItemAsync(key, text),
  erase: () => SecureStore.deleteItemAsync(key),
});

export const tokenVault = vault('session.v1');
export const signOutVault = vault('signOuts.v1');
