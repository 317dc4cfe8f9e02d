import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useEntitlement } from "@/hooks/use-entitlement";
import { useProPass } from "@/hooks/use-pro-pass";
import { useServices } from "@/hooks/use-services";
import type { Report } from "@/lib/admission/report/report";
import type { AiReply } from "@/lib/ai/history";
import { requestOf } from "@/lib/ai/report-request";
import { followAnswer, useLiveAnswers } from "@/store/live-answers";

import { AiPanel } from "./ai-panel";
import { useConsentGate } from "./use-consent-gate";

const PARTS = [
  { name: "balance", icon: "podium", tone: "blue" },
  { name: "risks", icon: "warning", tone: "amber" },
  { name: "tradeOffs", icon: "git-compare", tone: "purple" },
  { name: "order", icon: "list", tone: "indigo" },
  { name: "checks", icon: "checkmark-done", tone: "green" },
] as const;

function Offer({ pro, onStart }: { pro: boolean; onStart: () => void }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="heading" className="shrink">
          {t("ai.insight.offer")}
        </Text>
        <Pill tone="purple" label="Pro" />
      </View>
      {PARTS.map(({ name, icon, tone }) => (
        <View key={name} className="flex-row items-center gap-3">
          <IconTile solid name={icon} tone={tone} />
          <Text className="flex-1">{t(`ai.insight.part.${name}`)}</Text>
        </View>
      ))}
      <Button
        large
        icon={pro ? "sparkles" : "lock-closed"}
        label={t(pro ? "ai.insight.start" : "ai.insight.unlock")}
        onPress={pro ? onStart : () => router.push("/pro")}
        className="mt-1"
      />
      <Text variant="caption" color="muted" className="text-center">
        {t("ai.insight.kept")}
      </Text>
    </Card>
  );
}

interface InsightCardProps {
  report: Report;
  /** The text stored on the report, which stays readable offline and after Pro lapses. */
  insight: string | null;
  /** Called only with a whole insight, so a failed second try never replaces the first. */
  onInsight: (text: string) => Promise<void>;
}

export function InsightCard({ report, insight, onInsight }: InsightCardProps) {
  const { t } = useTranslation();
  const { remote } = useServices();
  const { pro } = useEntitlement();
  const { requirePass } = useProPass();
  const { withConsent, consentNote } = useConsentGate();
  const [latest, setLatest] = useState<AiReply | null>(null);
  const request = requestOf(report);
  const key = JSON.stringify(request);
  const live = useLiveAnswers((answers) => answers[key]);

  /** The insight shows as finished only once it is stored. */
  async function keep(reply: AiReply) {
    setLatest(reply);
    if (reply.outcome === "done" && reply.text !== "")
      await onInsight(reply.text.trim());
  }

  const start = () =>
    withConsent(() =>
      followAnswer(
        key,
        async (options) =>
          remote.ai.insight(request, { ...options, pass: await requirePass() }),
        keep,
      ),
    );

  const attempt = live ?? latest;
  const isReplaced = !live && latest?.outcome === "done" && latest.text !== "";
  const title = t("ai.insight.title");
  return (
    <>
      {attempt && (
        <AiPanel title={title} answer={attempt} onRetry={start} canRedo={pro} />
      )}
      {insight !== null && !isReplaced && (
        <AiPanel
          title={attempt ? t("ai.insight.earlier") : title}
          answer={{ text: insight, withheld: 0, outcome: "done" }}
          onRetry={start}
          canRedo={pro && !attempt}
        />
      )}
      {insight === null && !attempt && <Offer pro={pro} onStart={start} />}
      {consentNote}
    </>
  );
}
