import { createContext, use } from "react";
import { useColorScheme } from "react-native";

import { COLORS, type Colors, type Scheme } from "@/constants/theme";
import { useSettings } from "@/store/settings";

export const ColorsContext = createContext<Colors>(COLORS.light);

/** The colours in force here, for props that take no class: icons, charts, gradients. */
export function useColors(): Colors {
  return use(ColorsContext);
}

export function useScheme(): Scheme {
  const appearance = useSettings((settings) => settings.appearance);
  const system = useColorScheme();
  if (appearance !== "system") return appearance;
  return system === "dark" ? "dark" : "light";
}
