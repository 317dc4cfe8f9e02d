import differenceBy from "lodash/differenceBy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AnswerCard } from "@/components/assistant/answer-card";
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

  const canAsk =
    !answer && isNewest && !staysOnDevice(turn.answer.question.intent);

  return (
    <>
      {canAsk && (
        <Button
          variant="tinted"
          icon="sparkles"
          label={t("ai.chat.ask")}
          onPress={() => onAsk(turn)}
        />
      )}
      {answer && (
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
      )}
      {children}
      {differenceBy(answer?.cards, turn.answer.cards, cardToText).map(
        (card, index) => (
          <AnswerCard key={index} card={card} />
        ),
      )}
    </>
  );
}
