const vault = (key) => ({
  read: async () => localStorage.getItem(key),
  write: async (text) => localStorage.setItem(key, text),
  erase: async () => localStorage.removeItem(key),
});

export const tokenVault = vault('session.v1');
export const signOutVault = vault('signOuts.v1');
