import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Markdown } from "@/components/ui/markdown";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useColors } from "@/hooks/use-theme";
import type { AiReply } from "@/lib/ai/history";
import { withAiLabel } from "@/lib/ai/label";
import { copyText } from "@/services/clipboard";
import type { LiveAnswer } from "@/store/live-answers";

import { AiFailure } from "./ai-failure";
import { AiLabel } from "./ai-label";

function Progress({ step, stop }: LiveAnswer) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <ActivityIndicator
        aria-hidden
        size="small"
        color={useColors()["purple-solid"]}
      />
      <Text role="status" variant="detail" color="muted" className="flex-1">
        {t(`ai.step.${step}`)}
      </Text>
      <Button
        variant="secondary"
        icon="stop-circle-outline"
        label={t("ai.stop")}
        onPress={stop}
      />
    </View>
  );
}

interface AiPanelProps {
  title: string;
  answer: LiveAnswer | Pick<AiReply, "text" | "withheld" | "outcome">;
  onRetry: () => void;
  /** Whether a finished answer may be asked for again. */
  canRedo?: boolean;
  /** Notes under the text. */
  children?: ReactNode;
}

/** A model's text with its label, as it arrives and after it has ended. */
export function AiPanel({
  title,
  answer,
  onRetry,
  canRedo,
  children,
}: AiPanelProps) {
  const { t } = useTranslation();
  const text = answer.text.trim();
  const outcome = "step" in answer ? undefined : answer.outcome;
  const isAtRest = outcome === "done" || outcome === "stopped";

  return (
    <Card testID="ai-answer" className="gap-3">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Icon name="sparkles" size={16} color="purple" />
        <Text variant="label">{title}</Text>
        {text !== "" && <AiLabel />}
      </View>
      {text !== "" && <Markdown compact>{text}</Markdown>}
      {answer.withheld > 0 && (
        <Notice kind="note" text={t("ai.withheld", { n: answer.withheld })} />
      )}
      {children}
      {"step" in answer && <Progress {...answer} />}
      {outcome && !isAtRest && <AiFailure error={outcome} onRetry={onRetry} />}
      {isAtRest && (
        <View className="-mb-2 -mr-2 -mt-1 flex-row items-center">
          <Text variant="caption" color="muted" className="flex-1">
            {t(outcome === "stopped" ? "ai.stopped" : "ai.disclaimer")}
          </Text>
          {text !== "" && (
            <IconButton
              icon="copy-outline"
              size={18}
              color="muted"
              label={t("ai.copy")}
              onPress={() => copyText(withAiLabel(t, text))}
            />
          )}
          {(canRedo || outcome === "stopped") && (
            <IconButton
              icon="refresh"
              size={18}
              color="muted"
              label={t("ai.again")}
              onPress={onRetry}
            />
          )}
        </View>
      )}
    </Card>
  );
}
