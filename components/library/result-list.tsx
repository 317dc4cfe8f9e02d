import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { Platform, View } from "react-native";

import { LongList } from "@/components/ui/long-list";

interface ResultListProps<Item> {
  items: readonly Item[];
  /** What was asked for. When it changes, the list returns to its top. */
  request: string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

const DRAW_AHEAD = 300;
const FOLLOW_NO_ROW = { disabled: true };

// A browser counts the return to the top as a drag, and would close the keyboard while someone types.
const DISMISS_KEYBOARD = Platform.select({
  web: "none",
  default: "on-drag",
} as const);

/** A long list under a search field. Rows are keyed by position, so a keystroke only refills them. */
export function ResultList<Item>({
  items,
  request,
  renderItem,
  empty,
}: ResultListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const [scrolled, setScrolled] = useState(false);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [request]);

  return (
    <View className="flex-1 bg-bar">
      <LongList
        ref={list}
        data={items}
        renderItem={({ item }) => renderItem(item)}
        ListEmptyComponent={empty}
        // Until the list is scrolled, a keystroke pays only for the rows on screen.
        drawDistance={scrolled ? DRAW_AHEAD : 0}
        onScroll={({ nativeEvent }) =>
          setScrolled(nativeEvent.contentOffset.y > 0)
        }
        maintainVisibleContentPosition={FOLLOW_NO_ROW}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={DISMISS_KEYBOARD}
      />
    </View>
  );
}
