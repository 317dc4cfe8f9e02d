const mockKeychain = new Map();

jest.mock("expo-secure-store", () => ({
  getItem: (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

function restartApp() {
  jest.resetModules();
  return jest.requireActual("./session");
}

test("the token outlives a restart in the keychain, and signing out erases it even offline", async () => {
  await restartApp().keepSession("token");
  const { useSession, forgetSession } = restartApp();
  expect(useSession.getState().token).toBe("token");

  const account = jest.fn(() => ({
    signOut: () => Promise.reject(new Error("offline")),
  }));
  await forgetSession({ account });
  expect(account).toHaveBeenCalledWith("token");
  expect(useSession.getState().token).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
