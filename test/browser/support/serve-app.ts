import { exportApp, serveFolder } from "../../support/web-build";

/** Exports the dev app and serves it on loopback, unless APP_URL names one that is running. */
export default async function serveApp() {
  if (process.env.APP_URL) return;
  const site = await serveFolder(
    exportApp({ project: "dev", platform: "web" }),
  );
  process.env.APP_URL = site.url;
  return site.stop;
}
