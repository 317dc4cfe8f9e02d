import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { fetch } from "expo/fetch";

import { createHttpApi } from "@/api/client/http-api";
import { AppProviders } from "@/components/layout/app-providers";
import { AppRoutes } from "@/components/layout/app-routes";
import type { Services } from "@/services/services";
import { openDeviceDatabase } from "@/store/device-database";

const services: Services = {
  openDatabase: openDeviceDatabase,
  remote: createHttpApi({
    baseUrl: process.env.EXPO_PUBLIC_API_URL ?? "",
    fetch,
  }),
  billing: null,
};

function App() {
  return (
    <AppProviders services={services}>
      <AppRoutes />
    </AppProviders>
  );
}

registerRootComponent(App);
