import { prepareData } from "./prepare-data";

prepareData().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
