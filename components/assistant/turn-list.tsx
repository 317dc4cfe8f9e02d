import noop from "lodash/noop";
import { createContext, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/ui/button";
import type { Turn } from "@/db/user/conversations";

const GUTTER = 16;
/** How far down the screen a part that was asked for may start. */
const LOWEST_START = 0.4;

/** Scrolls to something that has just appeared, at that height within its turn. */
export const ShowPartContext = createContext<(offset: number) => void>(noop);

interface TurnListProps {
  turns: readonly Turn[];
  isLoadingEarlier: boolean;
  onLoadEarlier: () => void;
  children: (turn: Turn) => ReactNode;
}

/** An answer opens with its conclusion, so the list scrolls to the start of the newest turn and not to its end. */
export function TurnList({
  turns,
  isLoadingEarlier,
  onLoadEarlier,
  children,
}: TurnListProps) {
  const { t } = useTranslation();
  const list = useRef<ScrollView>(null);
  const screen = useWindowDimensions();
  const newest = useRef({ position: 0, top: 0 });
  const part = useRef({ position: 0, offset: 0 });
  const content = useRef({ height: 0, isGrowingUpwards: false });

  function scrollToNewest(animated: boolean) {
    const { position, top } = newest.current;
    const offset = part.current.position === position ? part.current.offset : 0;
    const y = top + Math.max(-GUTTER, offset - screen.height * LOWEST_START);
    list.current?.scrollTo({ y, animated });
  }

  function reveal({ position }: Turn, top: number) {
    const before = newest.current.position;
    newest.current = { position, top };
    if (position > before) scrollToNewest(before > 0);
  }

  function showPart({ position }: Turn, offset: number) {
    if (position <= part.current.position) return;
    part.current = { position, offset };
    if (position === newest.current.position) scrollToNewest(true);
  }

  /** Holds the reader's place while earlier turns appear above it. */
  function keepPlace(_: number, height: number) {
    if (content.current.isGrowingUpwards)
      list.current?.scrollTo({
        y: height - content.current.height,
        animated: false,
      });
    content.current = { height, isGrowingUpwards: false };
  }

  function loadEarlier() {
    content.current.isGrowingUpwards = true;
    onLoadEarlier();
  }

  return (
    <ScrollView
      ref={list}
      tabIndex={0}
      role="log"
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={keepPlace}
      contentContainerClassName="gap-6 p-4"
    >
      {turns[0]?.position !== 1 && (
        <Button
          variant="plain"
          label={t("assistant.earlier")}
          busy={isLoadingEarlier}
          onPress={loadEarlier}
          className="-my-3"
        />
      )}
      {turns.map((turn) => (
        <View
          key={turn.position}
          onLayout={({ nativeEvent }) =>
            turn === turns.at(-1) && reveal(turn, nativeEvent.layout.y)
          }
        >
          <ShowPartContext value={(offset) => showPart(turn, offset)}>
            {children(turn)}
          </ShowPartContext>
        </View>
      ))}
    </ScrollView>
  );
}
