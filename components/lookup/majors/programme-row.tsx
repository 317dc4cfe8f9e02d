import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CollegeTags } from "@/components/college/college-tags";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { College } from "@/lib/admission/college";
import type { MajorLine, Programme } from "@/lib/admission/lines";
import { LATEST_YEAR } from "@/lib/admission/years";
import { joinFacts, MISSING } from "@/lib/format";
import {
  describeMinRank,
  describeMinScore,
} from "@/lib/library/college-record";
import { describePlan } from "@/lib/lookup/programme-list";

const SCORE_COLUMN = "w-[16%] text-right";
const RANK_COLUMN = "w-[22%] text-right";

/** Lowest score, average and rank, newest year first. */
export function ProgrammeFigures({ lines }: { lines: readonly MajorLine[] }) {
  const { t } = useTranslation();
  const heads = [
    [t("data.year"), "flex-1"],
    [t("data.majors.lowest"), SCORE_COLUMN],
    [t("data.majors.average"), SCORE_COLUMN],
    [t("data.majors.lowestRank"), RANK_COLUMN],
  ];
  return (
    <View className="gap-1 rounded-xl bg-open-card px-3 py-2">
      <View className="flex-row">
        {heads.map(([label, column]) => (
          <Text
            key={label}
            variant="pill"
            strong={false}
            color="muted"
            className={column}
          >
            {label}
          </Text>
        ))}
      </View>
      {[...lines].reverse().map((line, index) => (
        <View key={index}>
          <View className="flex-row items-center">
            <Text variant="detail" className="flex-1">
              {line.year} {t(`terms.track.${line.track}`)}
            </Text>
            <Text
              variant="label"
              color={line.year === LATEST_YEAR ? "blue" : "main"}
              className={SCORE_COLUMN}
            >
              {describeMinScore(line)}
            </Text>
            <Text variant="detail" className={SCORE_COLUMN}>
              {line.avgScore ?? MISSING}
            </Text>
            <Text variant="detail" className={RANK_COLUMN}>
              {describeMinRank(t, line)}
            </Text>
          </View>
          <Text
            variant="pill"
            strong={false}
            color={line.figure === "groupLine" ? "amber" : "muted"}
          >
            {joinFacts(t(`terms.figure.${line.figure}`), line.batch)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface ProgrammeRowProps {
  programme: Programme;
  /** Heads the row when the list runs across colleges. */
  college?: College;
  isClosed: boolean;
  onPress: (programme: Programme) => void;
}

export function ProgrammeRow({
  programme,
  college,
  isClosed,
  onPress,
}: ProgrammeRowProps) {
  const { t } = useTranslation();
  const { name, note, level, admissionType, lines } = programme;
  const detail = joinFacts(college && name, note);
  return (
    <Touchable
      role="button"
      feedback="row"
      testID="programme-row"
      onPress={() => onPress(programme)}
      className="gap-1.5 border-b border-field px-4 py-3"
    >
      <View>
        <View className="flex-row flex-wrap items-center gap-1">
          <Text variant="label" className="mr-0.5 shrink">
            {college?.name ?? name}
          </Text>
          {college && <CollegeTags college={college} />}
          {level === "vocational" && (
            <Pill label={t("terms.level.vocational")} />
          )}
          {admissionType !== "ordinary" && (
            <Pill
              tone="amber"
              label={t(`terms.admissionType.${admissionType}`)}
            />
          )}
          {isClosed && (
            <Pill tone="red" label={t("library.outcome.subjectsClosed")} />
          )}
        </View>
        {detail !== "" && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      <ProgrammeFigures lines={lines} />
      <Text variant="caption" color="muted">
        {describePlan(t, programme)}
      </Text>
    </Touchable>
  );
}
