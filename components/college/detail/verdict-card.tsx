import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BandBasis } from "@/components/library/band-basis";
import { ReasonLine } from "@/components/report/college-card";
import { MajorList } from "@/components/report/major-list";
import { RankBar } from "@/components/report/rank-bar";
import { Card } from "@/components/ui/card";
import { Term } from "@/components/ui/term";
import { Text } from "@/components/ui/text";
import { BAND_TONES } from "@/constants/theme";
import {
  describeNotice,
  describeOdds,
  describeVerdict,
} from "@/lib/admission/report/describe";
import type { Verdict } from "@/lib/admission/report/verdict";
import { joinFacts } from "@/lib/format";
import { describeOutcome } from "@/lib/library/outcome";

interface VerdictCardProps {
  verdict: Verdict;
  rank: number | null;
}

/** The college's band for the profile, by the report's own rules. */
export function VerdictCard({ verdict, rank }: VerdictCardProps) {
  const { t } = useTranslation();
  const { item, outcome, notices } = verdict;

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
        {item?.band && item.ratio !== null && rank !== null && (
          <RankBar rank={rank} lines={item.lines} tone={tone} />
        )}
        {item?.reasons.map((reason, index) => (
          <ReasonLine key={index} reason={reason} />
        ))}
        <View className="mt-1 gap-1 rounded-xl bg-open-card p-3">
          <BandBasis />
          {notices.map((notice) => (
            <Text key={notice.kind} variant="caption" color="muted">
              {describeNotice(t, notice)}
            </Text>
          ))}
        </View>
      </View>
      {item && item.majors.length > 0 && <MajorList majors={item.majors} />}
    </Card>
  );
}
