import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  importDatabaseFromAssetAsync,
  openDatabaseAsync,
} from "expo-sqlite";

import { createDatabase } from "../database";
import { BUNDLED } from "./bundled";
import type { DatabaseFolder } from "./prepare";

/** The driver for phones and browsers. Only the async API is used: the sync one fails in a browser. */
export const expoFolder: DatabaseFolder = {
  bundledVersion: BUNDLED.version,
  copyBundled: (name) =>
    importDatabaseFromAssetAsync(name, {
      assetId: BUNDLED.assetId,
      forceOverwrite: true,
    }),
  pathOf: (name) => `${defaultDatabaseDirectory}/${name}`,
  remove: (name) => deleteDatabaseAsync(name),
  async open(name) {
    const sqlite = await openDatabaseAsync(name);
    return {
      ...createDatabase({
        all: (sql, params = []) => sqlite.getAllAsync(sql, [...params]),
        run: async (sql, params = []) =>
          (await sqlite.runAsync(sql, [...params])).changes,
        exec: (sql) => sqlite.execAsync(sql),
      }),
      close: () => sqlite.closeAsync(),
    };
  },
};
