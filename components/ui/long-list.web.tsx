import { FlashList } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { Activity, type ComponentProps } from "react";

/** In a browser the rows of a covered screen measure 0, so all of them would fit and be drawn. The list sleeps until it is in front again. */
export function LongList<Item>(props: ComponentProps<typeof FlashList<Item>>) {
  return (
    <Activity mode={useIsFocused() ? "visible" : "hidden"}>
      <FlashList {...props} />
    </Activity>
  );
}
