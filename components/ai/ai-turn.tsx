import differenceBy from "lodash/differenceBy";
import { type ReactNode, use, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AnswerCard } from "@/components/assistant/answer-card";
import { ShowPartContext } from "@/components/assistant/turn-list";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { Turn } from "@/db/user/conversations";
import { staysOnDevice } from "@/lib/ai/history";
import { cardToText } from "@/lib/assistant/plain-text";
import { useLiveAnswers } from "@/store/live-answers";

import { AiPanel } from "./ai-panel";
import { keyOfTurn } from "./use-ai-chat";

interface AiTurnProps {
  turn: Turn;
  /** Only the newest turn offers to ask. */
  isNewest: boolean;
  onAsk: (turn: Turn) => void;
  /** The local answer's cards, which come before the AI's. */
  children: ReactNode;
}

/** The AI's answer under the local one, with the cards that it looked up besides. */
export function AiTurn({ turn, isNewest, onAsk, children }: AiTurnProps) {
  const { t } = useTranslation();
  const live = useLiveAnswers((answers) => answers[keyOfTurn(turn)]);
  const answer = live ?? turn.ai;
  // A new answer may be drawn off the screen, far from the button that asked for it.
  const showPart = use(ShowPartContext);
  const [wasAnswered] = useState(Boolean(turn.ai));

  const canAsk =
    !answer && isNewest && !staysOnDevice(turn.answer.question.intent);

  return (
    <>
      {answer && (
        <View
          onLayout={({ nativeEvent }) =>
            wasAnswered || showPart(nativeEvent.layout.y)
          }
        >
          <AiPanel
            title={t("ai.chat.title")}
            answer={answer}
            onRetry={() => onAsk(turn)}
            canRedo={isNewest}
          >
            {turn.ai?.missesTurns && answer.text !== "" && (
              <Text variant="caption" color="amber">
                {t("ai.chat.unseen")}
              </Text>
            )}
          </AiPanel>
        </View>
      )}
      {children}
      {canAsk && (
        <Button
          variant="tinted"
          icon="sparkles"
          label={t("ai.chat.ask")}
          onPress={() => onAsk(turn)}
        />
      )}
      {differenceBy(answer?.cards, turn.answer.cards, cardToText).map(
        (card, index) => (
          <AnswerCard key={index} card={card} />
        ),
      )}
    </>
  );
}
