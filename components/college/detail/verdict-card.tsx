import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ReasonLine } from "@/components/report/college-card";
import { MajorList } from "@/components/report/major-list";
import { RankBar } from "@/components/report/rank-bar";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Term } from "@/components/ui/term";
import { Text } from "@/components/ui/text";
import { BAND_TONES } from "@/constants/theme";
import {
  describeNotice,
  describeOdds,
  describeRankSource,
  describeVerdict,
} from "@/lib/admission/report/describe";
import type { Verdict } from "@/lib/admission/report/verdict";
import type { Standing } from "@/lib/admission/standing";
import { joinFacts } from "@/lib/format";
import { describeOutcome } from "@/lib/library/outcome";

interface VerdictCardProps {
  verdict: Verdict;
  score: number;
  standing: Standing;
}

/** The college's band for the profile, by the report's own rules. */
export function VerdictCard({ verdict, score, standing }: VerdictCardProps) {
  const { t } = useTranslation();
  const { item, outcome, notices } = verdict;
  const { rank } = standing;
  const tone = item?.band ? BAND_TONES[item.band] : "grey";

  return (
    <Card flush testID="college-verdict">
      <View className="gap-2 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="title" color={tone}>
            {joinFacts(
              describeOutcome(t, outcome),
              item?.band && item.odds !== null && describeOdds(t, item.odds),
            )}
          </Text>
          <View>
            <Term term="bands" />
          </View>
        </View>
        <Text>{describeVerdict(t, verdict)}</Text>
        {item && item.ratio !== null && rank !== null && (
          <RankBar rank={rank} lines={item.lines} tone={tone} />
        )}
        {item?.reasons.map((reason, index) => (
          <ReasonLine key={index} reason={reason} />
        ))}
        <Text variant="caption" color="muted">
          {joinFacts(
            t("terms.scoreValue", { score }),
            rank !== null && t("terms.rankValue", { rank }),
            describeRankSource(t, standing),
          )}
        </Text>
        {notices.map((notice) => (
          <Notice
            key={notice.kind}
            kind="note"
            text={describeNotice(t, notice)}
          />
        ))}
      </View>
      {item && item.majors.length > 0 && <MajorList majors={item.majors} />}
    </Card>
  );
}
