import { FlashList } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { Activity, type ComponentProps } from "react";
import { Platform } from "react-native";

import { useHasPainted } from "@/hooks/use-after-paint";

/** Enough to fill a phone's screen. */
const FIRST_ROWS = 12;

/** A recycling list whose first frame pays only for the rows on screen. */
export function LongList<Item>({
  data,
  drawDistance,
  ...props
}: ComponentProps<typeof FlashList<Item>>) {
  const painted = useHasPainted();
  // In a browser the rows of a covered screen measure 0, so all of them would fit and be drawn.
  const sleeps = !useIsFocused() && Platform.OS === "web";
  return (
    <Activity mode={sleeps ? "hidden" : "visible"}>
      <FlashList
        {...props}
        data={painted ? data : data?.slice(0, FIRST_ROWS)}
        drawDistance={painted ? drawDistance : 0}
        onEndReached={painted ? props.onEndReached : undefined}
      />
    </Activity>
  );
}
