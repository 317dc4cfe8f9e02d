import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { initialWindowMetrics } from "react-native-safe-area-context";

import { AppProviders } from "@/components/layout/app-providers";
import { AppRoutes } from "@/components/layout/app-routes";
import { Text } from "@/components/ui/text";
import { BUNDLED } from "@/db/device/bundled";
import type { Services } from "@/services/services";
import { openDeviceDatabase } from "@/store/device-database";

import { standInBilling } from "./billing";
import { DevControls } from "./controls/dev-controls";
import { switchableRemote } from "./controls/remote";

const services: Services = {
  openDatabase: openDeviceDatabase,
  remote: switchableRemote,
  billing: standInBilling,
  dataWarning: BUNDLED.madeUp
    ? "虚构数据，不可用于填报 · Made-up data"
    : undefined,
};

function DevApp() {
  return (
    <AppProviders services={services}>
      {services.dataWarning && (
        <Text
          variant="pill"
          color="white"
          className="bg-danger pb-1 text-center"
          style={{ paddingTop: 4 + (initialWindowMetrics?.insets.top ?? 0) }}
        >
          {services.dataWarning}
        </Text>
      )}
      <AppRoutes />
      <DevControls />
    </AppProviders>
  );
}

registerRootComponent(DevApp);
