import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";

import type { ListeningScript } from "@/api/contract/papers";
import { LongList } from "@/components/ui/long-list";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatClock } from "@/lib/study/listening";

type Line = ListeningScript["transcript"][number];

interface TranscriptProps {
  lines: readonly Line[];
  current: number;
  onPick: (seconds: number) => void;
}

/** How long the transcript stays where the user has scrolled it. */
const BROWSING_MS = 5000;

export function Transcript({ lines, current, onPick }: TranscriptProps) {
  const list = useRef<FlashListRef<Line>>(null);
  const draggedAt = useRef(0);
  const [isLaidOut, setLaidOut] = useState(false);

  useEffect(() => {
    if (
      isLaidOut &&
      current >= 0 &&
      Date.now() - draggedAt.current > BROWSING_MS
    )
      void list.current?.scrollToIndex({
        index: current,
        viewPosition: 0.3,
        animated: true,
      });
  }, [current, isLaidOut]);

  return (
    <LongList
      ref={list}
      data={lines}
      extraData={current}
      onLoad={() => setLaidOut(true)}
      onScrollBeginDrag={() => {
        draggedAt.current = Date.now();
      }}
      contentContainerStyle={{ padding: 8 }}
      renderItem={({ item: { start, speaker, text }, index }) => (
        <Touchable
          role="button"
          aria-current={index === current}
          onPress={() => onPick(start)}
          className={`min-h-11 flex-row items-baseline gap-3 rounded-xl px-3 py-2.5 ${index === current ? "bg-blue-wash" : "bg-transparent"}`}
        >
          <Text variant="caption" color="muted">
            {formatClock(start)}
          </Text>
          <Text
            variant="row"
            color={index === current ? "blue" : "main"}
            className="flex-1"
          >
            {speaker && speaker !== lines[index - 1]?.speaker ? (
              <Text variant="row" strong color="muted">{`${speaker}: `}</Text>
            ) : null}
            {text}
          </Text>
        </Touchable>
      )}
    />
  );
}
