// Stand-ins for the native code that jest-expo has none for, or only an empty one.

jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-pdf", () => "Pdf");
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-view-shot", () => ({
  captureRef: async () => btoa("picture"),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-network", () => ({
  useNetworkState: () => ({ isConnected: true }),
}));

jest.mock("expo-crypto", () => {
  const { randomUUID, createHash } = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digest: async (algorithm, bytes) =>
      createHash(algorithm).update(bytes).digest(),
    randomUUID,
  };
});

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItem: (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

jest.mock("expo-video", () => {
  const player = {
    playing: false,
    status: "readyToPlay",
    duration: 60,
    addListener: () => ({ remove() {} }),
  };
  return { VideoView: "VideoView", useVideoPlayer: () => player };
});

// Nothing is laid out here, and FlashList draws no row until it has been measured.
jest.mock("@shopify/flash-list", () => ({
  ...jest.requireActual("@shopify/flash-list"),
  FlashList: jest.requireActual("react-native").FlatList,
}));
