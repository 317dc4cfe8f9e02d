import { z } from "zod";

import { defineOp } from "../op";
import { collegeSearch } from "../read/college";

export const search = defineOp(
  z.object({ text: z.string() }),
  async ({ text }, db) => ({
    colleges: (await collegeSearch(db)).search(text).map(({ name }) => name),
  }),
);
