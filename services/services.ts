import type { Database } from "@/db/database";
import type { OnProgress } from "@/db/device/prepare";

import type { Billing } from "./billing";
import type { RemoteApi } from "./remote-api";

/** What an entry point hands to the app. */
export interface Services {
  openDatabase(onProgress: OnProgress): Promise<Database>;
  remote: RemoteApi;
  /** Null in a build that cannot sell. */
  billing: Billing | null;
  /** A warning about the data, stamped on everything that the user shares. */
  dataWarning?: string;
}
