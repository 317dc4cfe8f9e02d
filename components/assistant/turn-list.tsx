import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Button } from "@/components/ui/button";
import type { Turn } from "@/db/user/conversations";

const GUTTER = 16;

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
  const revealed = useRef(0);
  const content = useRef({ height: 0, isGrowingUpwards: false });

  function reveal({ position }: Turn, top: number) {
    if (position <= revealed.current) return;
    list.current?.scrollTo({ y: top - GUTTER, animated: revealed.current > 0 });
    revealed.current = position;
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
          {children(turn)}
        </View>
      ))}
    </ScrollView>
  );
}
