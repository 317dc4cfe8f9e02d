import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AiTurn } from "@/components/ai/ai-turn";
import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Logo } from "@/components/ui/logo";
import { Markdown } from "@/components/ui/markdown";
import { Text } from "@/components/ui/text";
import type { Turn } from "@/db/user/conversations";
import { answerToText } from "@/lib/assistant/plain-text";
import { premisesOf } from "@/lib/assistant/understood";
import { joinFacts } from "@/lib/format";
import { copyText } from "@/services/clipboard";

import { AnswerCard } from "./answer-card";
import { HelplineButton } from "./helpline-button";
import { Premises } from "./premises";
import { Choices, FollowUps } from "./suggestions";

interface TurnViewProps {
  turn: Turn;
  /** Given to the newest turn, the only one that can be replied to or corrected. */
  onSend?: (text: string) => void;
  onAskAi: (turn: Turn) => void;
}

export function TurnView({ turn, onSend, onAskAi }: TurnViewProps) {
  const { t } = useTranslation();
  const { answer } = turn;
  const premises = premisesOf(answer.question);

  return (
    <View testID="turn" className="gap-3">
      <View className="max-w-[85%] self-end rounded-2xl rounded-br-md bg-action px-3.5 py-2.5">
        <Text selectable variant="label" strong={false} color="white">
          {turn.text}
        </Text>
      </View>

      <Card className="gap-3">
        <View className="flex-row items-center gap-2">
          <Logo size={20} />
          <Text variant="caption" color="muted" className="flex-1">
            {joinFacts(
              t("assistant.local"),
              ...(onSend ? [] : premises.map(({ label }) => label)),
            )}
          </Text>
          <IconButton
            icon="copy-outline"
            size={17}
            color="muted"
            label={t("assistant.copy")}
            onPress={() => copyText(answerToText(answer))}
            className="-m-3"
          />
        </View>
        <Markdown compact>{answer.brief}</Markdown>
        {onSend && answer.choices.length > 0 && (
          <Choices choices={answer.choices} onSend={onSend} />
        )}
        {answer.question.intent === "crisis" && <HelplineButton />}

        {onSend && premises.length > 0 && (
          <View className="-mb-2">
            <Premises premises={premises} onSend={onSend} />
          </View>
        )}
      </Card>

      <AiTurn turn={turn} isNewest={onSend !== undefined} onAsk={onAskAi}>
        {answer.cards.map((card, index) => (
          <AnswerCard key={index} card={card} />
        ))}
        {answer.notes.length > 0 && (
          <Text variant="caption" color="muted" className="px-4">
            {answer.notes.join("")}
          </Text>
        )}
      </AiTurn>
      {onSend && answer.followUps.length > 0 && (
        <FollowUps questions={answer.followUps} onSend={onSend} />
      )}
    </View>
  );
}
