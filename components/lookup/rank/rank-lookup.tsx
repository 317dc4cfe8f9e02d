import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Loaded } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { yearTables } from "@/db/reference/lookup";
import { useAfterPaint } from "@/hooks/use-after-paint";
import { useLocalQuery } from "@/hooks/use-database";
import { provinceOf } from "@/lib/admission/provinces";
import { LATEST_YEAR } from "@/lib/admission/years";
import { describeRankFault, describeScoreFault } from "@/lib/input/faults";
import { readRank, readScore } from "@/lib/input/whole-number";
import { type Given, readTable } from "@/lib/lookup/rank-reading";

import type { PoolProps } from "../pool-bar";
import { RankAnswer, RankDetails } from "./rank-answer";
import { TablePicker } from "./table-picker";
import { YearCards } from "./year-cards";

interface RankLookupProps extends PoolProps {
  initial: { year?: number; score?: number | string; rank?: number };
}

/** A score's rank, or a rank's score, in one province, year and track. */
export function RankLookup({ pool, onPoolChange, initial }: RankLookupProps) {
  const { t } = useTranslation();
  const [year, setYear] = useState(initial.year ?? LATEST_YEAR);
  // The rank on a score slip says more about a past year than the score does.
  const [given, setGiven] = useState<Given>(
    initial.rank === undefined ? "score" : "rank",
  );
  const [texts, setTexts] = useState({
    score: String(initial.score ?? ""),
    rank: String(initial.rank ?? ""),
  });
  const years = useLocalQuery(
    ["year-tables", pool],
    pool && ((db) => yearTables(db, pool)),
  );

  const province = pool && provinceOf(pool.provinceCode);
  const chosen = years.data?.find((each) => each.year === year);
  const typed =
    province &&
    (given === "score"
      ? readScore(texts.score, province.maxScore)
      : readRank(texts.rank));
  const fault =
    province &&
    (given === "score"
      ? describeScoreFault(t, typed?.fault, province)
      : describeRankFault(t, typed?.fault));
  const reading =
    province && years.data && chosen && typed?.value !== undefined
      ? readTable(province, chosen, years.data, given, typed.value)
      : undefined;

  const foundScore = reading?.kind === "ranked" ? reading.score : undefined;
  // The chart follows a moment later, so that it never holds up the rank.
  const markedScore = useAfterPaint(
    (given === "score" ? typed?.value : foundScore) ?? null,
    null,
  );
  const charted = useAfterPaint(chosen, undefined);
  const other = given === "score" ? "rank" : "score";

  return (
    <View className="gap-5">
      <Section
        title={t(`data.rank.from.${given}`)}
        action={{
          label: t(`data.rank.from.${other}`),
          onPress: () => setGiven(other),
        }}
      >
        <Card className="gap-3">
          <TablePicker
            pool={pool}
            onPoolChange={onPoolChange}
            year={year}
            onYearChange={setYear}
          />
          <View className="flex-row flex-wrap gap-x-4 gap-y-3">
            <TextField
              large
              placeholder={t(`terms.${given}`)}
              inputMode="numeric"
              label={t(`data.rank.field.${given}`)}
              value={texts[given]}
              onChangeText={(text) => setTexts({ ...texts, [given]: text })}
              error={fault ?? undefined}
              className={given === "score" ? "w-[42%]" : "w-[60%]"}
            />
            <RankAnswer
              reading={reading}
              given={given}
              isEstimate={province?.rankTable === "estimated"}
            />
          </View>
          {reading && <RankDetails reading={reading} />}
          {province && province.rankTable !== "published" && (
            <Notice
              kind="warning"
              text={t(`data.rank.table.${province.rankTable}`, {
                province: province.name,
              })}
            />
          )}
          <Text
            variant="caption"
            color="muted"
            className="border-t border-field pt-3"
          >
            {province ? t("data.rank.caveat", { year }) : t("data.rank.start")}
          </Text>
        </Card>
      </Section>
      {pool && (
        <Loaded
          query={{
            data: charted && chosen,
            isError: years.isError,
            refetch: years.refetch,
          }}
        >
          {(found) => (
            <YearCards pool={pool} chosen={found} score={markedScore} />
          )}
        </Loaded>
      )}
    </View>
  );
}
