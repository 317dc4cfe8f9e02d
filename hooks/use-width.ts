import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** The width of the view that gets `onLayout`, for charts. It is 0 until measured. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that is covered by another measures 0 in the browser.
    if (layout.width > 0) setWidth(layout.width);
  };
  return { width, onLayout };
}
