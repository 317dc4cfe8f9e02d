import { exclusively } from "@/db/device/exclusively";
import { expoFolder } from "@/db/device/expo-folder";
import { type InstallFlag, prepareDatabase } from "@/db/device/prepare";
import type { Services } from "@/services/services";

import { createPersistedStore } from "./persisted";

const installStore = createPersistedStore(
  "install",
  { installing: false },
  (set, get): InstallFlag => ({
    get: () => get().installing,
    set: (installing) => set({ installing }),
  }),
);

export const openDeviceDatabase: Services["openDatabase"] = (onProgress) =>
  exclusively(
    () => prepareDatabase(expoFolder, installStore.getState(), onProgress),
    () => onProgress({ stage: "waiting", done: 0 }),
  );
