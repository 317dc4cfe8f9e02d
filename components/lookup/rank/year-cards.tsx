import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DistributionChart } from "@/components/decide/distribution-chart";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Section } from "@/components/ui/section";
import { Term } from "@/components/ui/term";
import { Text } from "@/components/ui/text";
import { type ControlLine, entryLine } from "@/lib/admission/control-lines";
import { hasThreeSubjectVocationalScores } from "@/lib/admission/coverage";
import type { Pool } from "@/lib/admission/lines";
import { type Province, provinceOf } from "@/lib/admission/provinces";
import { trackOf } from "@/lib/lookup/pool";
import type { YearTable } from "@/lib/lookup/rank-reading";

function ControlLineRow({
  line,
  province,
  score,
}: {
  line: ControlLine;
  province: Province;
  score: number | null;
}) {
  const { t } = useTranslation();
  const onOtherScale =
    line.kind === "vocational" && hasThreeSubjectVocationalScores(province);
  const gap = score === null || onOtherScale ? null : score - line.score;
  const note = onOtherScale
    ? t("data.rank.threeSubjects")
    : line.rank !== null && t("terms.rankValue", { rank: line.rank });

  return (
    <View
      testID="control-line"
      className="min-h-[52px] flex-row items-center gap-2 border-b border-field py-2"
    >
      <View className="flex-1">
        <Text strong>{line.batch}</Text>
        {note && (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        )}
      </View>
      {gap !== null && (
        <Pill
          tone={gap < 0 ? "grey" : "green"}
          label={
            gap === 0
              ? t("data.rank.onLine")
              : t(gap < 0 ? "data.rank.under" : "data.rank.over", {
                  points: Math.abs(gap),
                })
          }
        />
      )}
      <Text variant="heading" color="blue">
        {t("terms.scoreValue", { score: line.score })}
      </Text>
    </View>
  );
}

/** The year's score distribution and control lines, each set against the score if there is one. */
export function YearCards({
  pool,
  chosen,
  score,
}: {
  pool: Pool;
  chosen: YearTable;
  score: number | null;
}) {
  const { t } = useTranslation();
  const { year, table, controlLines } = chosen;
  const province = provinceOf(pool.provinceCode);
  const scope = `${year} ${province.name} ${t(`terms.track.${trackOf(pool, year)}`)}`;

  return (
    <>
      {table.length > 0 && (
        <Section title={t("data.rank.distribution")} aside={scope}>
          <Card>
            <DistributionChart
              table={table}
              score={score}
              lineScore={entryLine(controlLines, "undergraduate")?.score}
            />
          </Card>
        </Section>
      )}
      {controlLines.length > 0 && (
        <Section title={t("terms.glossary.controlLine.name")} aside={scope}>
          <Card flush className="px-4 pt-1">
            {controlLines.map((line) => (
              <ControlLineRow
                key={line.batch}
                line={line}
                province={province}
                score={score}
              />
            ))}
            <View className="flex-row gap-5 py-[13px]">
              <Term term="controlLine" />
              <Term term="equalScore" />
            </View>
          </Card>
        </Section>
      )}
    </>
  );
}
