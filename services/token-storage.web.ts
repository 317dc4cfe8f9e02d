const KEY = "zemu-account-token";

/** A browser has no keychain; its storage is private to the site, but not encrypted. */
export const tokenStorage = {
  read: (): string | null => localStorage.getItem(KEY),
  write: async (token: string) => localStorage.setItem(KEY, token),
  erase: async () => localStorage.removeItem(KEY),
};
