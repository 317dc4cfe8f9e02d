import * as SecureStore from "expo-secure-store";

const KEY = "account-token";

/** The keychain or keystore. The token stays on this phone: it is in no backup. */
export const tokenStorage = {
  read: (): string | null => SecureStore.getItem(KEY),
  write: (token: string) =>
    SecureStore.setItemAsync(KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  erase: () => SecureStore.deleteItemAsync(KEY),
};
