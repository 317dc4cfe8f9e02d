import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Fact } from "@/components/ui/fact";
import { Notice } from "@/components/ui/notice";
import { Term } from "@/components/ui/term";
import { Text } from "@/components/ui/text";
import type { RankScore } from "@/lib/admission/rank-table";
import { formatCount, MISSING } from "@/lib/format";
import type { Given, RankReading } from "@/lib/lookup/rank-reading";

const writeScore = ({ score, inTopRow }: RankScore) =>
  inTopRow ? `≥${score}` : String(score);

interface RankAnswerProps {
  reading?: RankReading;
  given: Given;
  isEstimate: boolean;
}

/** The one figure that was asked for. */
export function RankAnswer({ reading, given, isEstimate }: RankAnswerProps) {
  const { t } = useTranslation();
  const ranked = reading?.kind === "ranked" ? reading : undefined;
  const figure =
    ranked &&
    (given === "score" ? formatCount(ranked.rank) : writeScore(ranked));
  return (
    <View className="grow gap-2">
      <Term
        term="rank"
        label={t(
          `data.rank.${isEstimate ? "estimateFor" : "answerFor"}.${given}`,
        )}
      />
      <View aria-live="polite" className="min-h-[66px] justify-center">
        <Text
          testID="rank-answer"
          variant="display"
          color={ranked ? "blue" : "muted"}
        >
          {figure ?? MISSING}
        </Text>
      </View>
    </View>
  );
}

/** What else the table says, or why it says nothing. */
export function RankDetails({ reading }: { reading: RankReading }) {
  const { t } = useTranslation();
  if (reading.kind === "noTable") return null;
  if (reading.kind === "belowTable") {
    return (
      <Notice
        kind="note"
        title={t("data.rank.below")}
        text={t("data.rank.belowHint", {
          score: reading.lowestScore,
          rank: reading.lowestRank,
        })}
      />
    );
  }

  const { band, sharing, inTopRow, equals } = reading;
  return (
    <>
      <View
        testID="rank-details"
        className="flex-row flex-wrap gap-x-3 gap-y-2"
      >
        <Fact
          label={t("data.rank.band")}
          value={band.map(formatCount).join("–")}
        />
        <Fact
          label={t(inTopRow ? "data.rank.inRow" : "data.rank.sharing")}
          value={formatCount(sharing)}
        />
        {equals.map(({ year, equal }) => (
          <Fact
            key={year}
            label={t("data.rank.equal", { year })}
            value={equal ? writeScore(equal) : MISSING}
          />
        ))}
      </View>
      {inTopRow && (
        <Notice
          kind="warning"
          text={t("data.rank.topRow", { rank: band[1] })}
        />
      )}
      {equals.length === 0 && (
        <Notice kind="note" text={t("data.rank.noEqual")} />
      )}
    </>
  );
}
