import { useTranslation } from "react-i18next";

import { ProgressBar } from "@/components/ui/progress-bar";
import { Segments } from "@/components/ui/segments";
import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useWordTotals } from "@/hooks/use-vocabulary";
import { DAILY_GOALS, WORD_LEVELS } from "@/lib/study/vocabulary";
import { useStudyChoices } from "@/store/study";

function Totals() {
  const { t } = useTranslation();
  const { data: totals } = useWordTotals();
  if (!totals?.total) return null;
  const summary = t("study.vocabulary.totals", { ...totals });
  return (
    <>
      <ProgressBar
        label={summary}
        tone="green"
        value={totals.known / totals.total}
      />
      <Text variant="detail">{summary}</Text>
    </>
  );
}

export function PlanSheet(sheet: Pick<SheetProps, "open" | "onClose">) {
  const { t } = useTranslation();
  const { level, dailyGoal, choose } = useStudyChoices();
  return (
    <Sheet {...sheet} title={t("study.vocabulary.plan")}>
      <Segments
        label={t("study.vocabulary.level")}
        options={WORD_LEVELS.map((value) => ({
          value,
          label: t(`study.exams.${value}`),
        }))}
        value={level}
        onChange={(value) => choose({ level: value })}
      />
      <Totals />
      <Text variant="detail" color="muted" className="mt-2">
        {t("study.vocabulary.goal")}
      </Text>
      <Segments
        label={t("study.vocabulary.goal")}
        options={DAILY_GOALS.map((value) => ({ value, label: String(value) }))}
        value={dailyGoal}
        onChange={(value) => choose({ dailyGoal: value })}
      />
      <Text variant="caption" color="muted">
        {t("study.vocabulary.source")}
      </Text>
    </Sheet>
  );
}
