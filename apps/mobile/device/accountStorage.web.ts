/** Closing a tab ends its sign-in, so what it kept for the account must go with it. */
export const accountStorage = {
  getItem: async (key: string): Promise<string | null> => sessionStorage.getItem(key),
  setItem: async (key: string, value: string): Promise<void> => sessionStorage.setItem(key, value),
  removeItem: async (key: string): Promise<void> => sessionStorage.removeItem(key),
  getAllKeys: async (): Promise<string[]> => Object.keys(sessionStorage),
};
