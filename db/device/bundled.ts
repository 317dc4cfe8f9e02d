// `npm run data` writes both files. They are required, not imported, so that types check without them.
const assetId: number = require("@/assets/data/reference.db");
const summary: {
  version: string;
  madeUp: boolean;
} = require("@/assets/data/reference.json");

/** The reference data that this build carries. */
export const BUNDLED = {
  assetId,
  version: summary.version,
  madeUp: summary.madeUp,
};
