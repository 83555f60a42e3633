const KEY = 'session';

/** Each browser tab has its own sign-in. */
export const sessionVault = {
  read: async (): Promise<string | null> => sessionStorage.getItem(KEY),
  write: async (value: string): Promise<void> => sessionStorage.setItem(KEY, value),
  clear: async (): Promise<void> => sessionStorage.removeItem(KEY),
};
