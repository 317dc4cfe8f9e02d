import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { openCollege } from "@/components/college/college-row";
import { CollegeTags } from "@/components/college/college-tags";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { BAND_TONES, type Tone } from "@/constants/theme";
import { describeOdds, describeReason } from "@/lib/admission/report/describe";
import { type Reason, toneOf } from "@/lib/admission/report/reasons";
import type { ReportItem } from "@/lib/admission/report/report";
import type { Standing } from "@/lib/admission/standing";
import { joinFacts } from "@/lib/format";
import { placeOf } from "@/lib/library/college-facts";

import { MajorList } from "./major-list";
import { LineFigure, PastLines } from "./past-lines";
import { RankBar } from "./rank-bar";

const REASON_ICONS = {
  good: { name: "checkmark-circle", color: "green-solid" },
  caution: { name: "alert-circle", color: "amber-solid" },
  neutral: { name: "information-circle", color: "faint" },
} as const;

const SHOWN_AS_GAP: Reason["kind"][] = ["ahead", "behind", "levelWith"];

export function ReasonLine({ reason }: { reason: Reason }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1.5">
      <View className="h-5 justify-center">
        <Icon size={14} {...REASON_ICONS[toneOf(reason)]} />
      </View>
      <Text variant="detail" className="flex-1">
        {describeReason(t, reason)}
      </Text>
    </View>
  );
}

function Gap({
  item: { rankGap, scoreGap, refRank },
  tone,
}: {
  item: ReportItem;
  tone: Tone;
}) {
  const { t } = useTranslation();
  const points =
    scoreGap === null
      ? undefined
      : t(scoreGap < 0 ? "report.gap.pointsUnder" : "report.gap.pointsAbove", {
          points: Math.abs(scoreGap),
        });
  if (rankGap === null)
    return (
      points && (
        <LineFigure
          caption={t("report.gap.yourScore")}
          value={points}
          color={tone}
        />
      )
    );
  return (
    <LineFigure
      caption={t(rankGap < 0 ? "report.gap.behind" : "report.gap.ahead")}
      value={t("report.gap.places", { places: Math.abs(rankGap) })}
      detail={t("report.gap.against", { refRank })}
      color={tone}
    />
  );
}

/** Name, band and odds, over tags and place. */
export function ItemHeading({ item }: { item: ReportItem }) {
  const { t } = useTranslation();
  const { college, band, odds, matchScore } = item;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading" className="shrink">
          {college.name}
        </Text>
        {band && (
          <Pill
            tone={BAND_TONES[band]}
            label={joinFacts(
              t(`terms.band.${band}`),
              odds !== null && describeOdds(t, odds),
            )}
          />
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-1">
        <CollegeTags college={college} />
        <Text variant="caption" color="muted" className="shrink">
          {joinFacts(
            placeOf(college),
            t(`terms.ownership.${college.ownership}`),
            matchScore > 0 &&
              t("report.matchScore", { percent: Math.round(matchScore * 100) }),
          )}
        </Text>
      </View>
    </View>
  );
}

interface CollegeCardProps {
  item: ReportItem;
  standing: Standing;
  onPress?: () => void;
}

export function CollegeCard({ item, standing, onPress }: CollegeCardProps) {
  const tone = item.band ? BAND_TONES[item.band] : "grey";
  return (
    <Card flush testID="college-card">
      <View
        className={`absolute left-0 top-[18px] h-5 w-1 rounded-r-full bg-${tone}-solid`}
      />
      <Touchable
        role="button"
        feedback="row"
        onPress={onPress ?? (() => openCollege(item.college))}
        className="gap-2.5 p-4 pb-3 max-[359px]:px-3"
      >
        <ItemHeading item={item} />
        <View>
          <PastLines lines={item.lines}>
            <Gap item={item} tone={tone} />
          </PastLines>
          {standing.rank !== null && item.ratio !== null && (
            <RankBar rank={standing.rank} lines={item.lines} tone={tone} />
          )}
        </View>
        <View className="gap-1">
          {item.reasons
            .filter(({ kind }) => !SHOWN_AS_GAP.includes(kind))
            .map((reason, index) => (
              <ReasonLine key={index} reason={reason} />
            ))}
        </View>
      </Touchable>
      {item.majors.length > 0 && <MajorList majors={item.majors} />}
    </Card>
  );
}
