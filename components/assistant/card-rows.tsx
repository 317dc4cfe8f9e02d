import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { openCollege } from "@/components/college/college-row";
import { CollegeTags } from "@/components/college/college-tags";
import { PastLines } from "@/components/report/past-lines";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { BAND_TONES, type Tone } from "@/constants/theme";
import { describeTuition } from "@/lib/admission/describe-programme";
import {
  describeLineRank,
  describeOdds,
} from "@/lib/admission/report/describe";
import type {
  CollegeRow,
  MajorLineRow,
  Standing,
} from "@/lib/assistant/answer";
import { joinFacts } from "@/lib/format";
import { describeCollege } from "@/lib/library/college-facts";
import { describePastLine } from "@/lib/sharing/shared-report";

const TONES: Record<Standing, Tone> = {
  ...BAND_TONES,
  tooHigh: "grey",
  subjectsClosed: "red",
};

function StandingPill({ standing }: { standing?: Standing }) {
  const { t } = useTranslation();
  return (
    standing && (
      <Pill
        tone={TONES[standing]}
        label={t(`assistant.standing.${standing}`)}
      />
    )
  );
}

function Note({ text }: { text?: string }) {
  return text ? (
    <Text variant="caption" color="muted">
      {text}
    </Text>
  ) : null;
}

export function FigureRow({
  label,
  detail,
  value,
}: {
  label: string;
  detail: string;
  value: string;
}) {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2.5">
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        <Note text={detail} />
      </View>
      <Text variant="title" color="blue">
        {value}
      </Text>
    </View>
  );
}

export function CollegeLinesRow({
  college,
  major,
  lines,
  standing,
  odds,
  note,
}: CollegeRow) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="button"
      feedback="row"
      onPress={() => openCollege(college)}
      className="gap-2 px-4 py-3"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-1">
            <Text variant="label" className="mr-0.5 shrink">
              {college.name}
            </Text>
            <CollegeTags college={{ tags: college.tags.slice(0, 1) }} />
          </View>
          {major !== undefined && <Text color="blue">{major}</Text>}
          <Note text={describeCollege(t, college)} />
        </View>
        <View className="items-end gap-0.5">
          <StandingPill standing={standing} />
          {odds !== undefined && <Note text={describeOdds(t, odds)} />}
        </View>
        <Icon name="chevron-forward" size={16} color="faint" />
      </View>
      {lines.length > 0 && <PastLines lines={lines} />}
      <Note text={note} />
    </Touchable>
  );
}

export function MajorLinesRow({
  name,
  lines,
  standing,
  tuition,
  note,
}: MajorLineRow) {
  const { t } = useTranslation();
  const [newest, ...earlier] = lines;
  return (
    <View className="flex-row items-start gap-3 px-4 py-3">
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="label" className="shrink">
            {name}
          </Text>
          <StandingPill standing={standing} />
        </View>
        <Note
          text={joinFacts(
            tuition !== undefined && describeTuition(t, tuition),
            note,
          )}
        />
        <Note
          text={earlier.map((line) => describePastLine(t, line)).join("\n")}
        />
      </View>
      {newest && (
        <View className="items-end">
          <Text variant="heading" color="blue">
            {t("terms.scoreValue", { score: newest.score })}
          </Text>
          <Note text={`${t("terms.rank")} ${describeLineRank(t, newest)}`} />
          <Text variant="pill" strong={false} color="muted">
            {newest.year} {t(`terms.figure.${newest.figure}`)}
          </Text>
        </View>
      )}
    </View>
  );
}
