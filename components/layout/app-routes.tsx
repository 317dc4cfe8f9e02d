import { ExpoRoot } from "expo-router";

const routes = require.context("../../app", true, /\.tsx$/);

export function AppRoutes() {
  return <ExpoRoot context={routes} />;
}
