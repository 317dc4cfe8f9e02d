import { vars } from "nativewind";
import { View, type ViewProps } from "react-native";

import type { Colors } from "@/constants/theme";
import { ColorsContext } from "@/hooks/use-theme";

/** A view that sets the colours for all that it holds, for classes and `useColors()` alike. */
export function Themed({
  colors,
  style,
  ...props
}: ViewProps & { colors: Colors }) {
  return (
    <ColorsContext value={colors}>
      <View style={[vars(colors), style]} {...props} />
    </ColorsContext>
  );
}
