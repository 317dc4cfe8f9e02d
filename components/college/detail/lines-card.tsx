import sortBy from "lodash/sortBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FoldButton } from "@/components/library/fold-button";
import { Card, Divider } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Term } from "@/components/ui/term";
import { Text } from "@/components/ui/text";
import type { CollegeLine } from "@/lib/admission/lines";
import { DATA_YEARS } from "@/lib/admission/years";
import { joinFacts, MISSING } from "@/lib/format";
import {
  type CollegeRecord,
  describeMinRank,
  describeMinScore,
  mainLineIn,
} from "@/lib/library/college-record";

import { LineRow } from "./line-row";
import { TrendChart } from "./trend-chart";

function YearFigure({ year, line }: { year: number; line?: CollegeLine }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 rounded-xl bg-open-card p-3">
      <Text variant="caption" color="muted">
        {year} {line && t(`terms.track.${line.track}`)}
      </Text>
      <Text variant="title" color={line ? "blue" : "muted"}>
        {line
          ? t("terms.scoreValue", { score: describeMinScore(line) })
          : MISSING}
      </Text>
      {line && (
        <Text variant="detail">
          {t("terms.rank")} {describeMinRank(t, line)}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {line
          ? joinFacts(t(`terms.figure.${line.figure}`), line.batch)
          : t("library.lines.notHeld")}
      </Text>
    </View>
  );
}

interface LinesCardProps {
  record: CollegeRecord;
  ownScores?: ReadonlyMap<number, number>;
}

/** The college's ordinary line in each year, its chart, and on a tap every other line. */
export function LinesCard({ record, ownScores }: LinesCardProps) {
  const { t } = useTranslation();
  const mainLines = DATA_YEARS.flatMap(
    (year) => mainLineIn(record, year) ?? [],
  );
  const otherLines = sortBy(
    record.lines.filter((line) => !mainLines.includes(line)),
    (line) => -line.year,
  );
  const [open, setOpen] = useState(false);
  const changedTracks = new Set(mainLines.map(({ track }) => track)).size > 1;
  // A line published only as "580 or above" has no height to draw.
  const canChart =
    mainLines.length > 1 &&
    mainLines.every(({ rankKind }) => rankKind !== "ceiling");

  return (
    <Card flush testID="college-lines">
      <View className="gap-3 p-4">
        {mainLines.length === 0 ? (
          <View className="gap-1">
            <Text variant="label">
              {t("library.lines.none", {
                level: t(`terms.level.${record.college.level}`),
              })}
            </Text>
            <Text variant="detail" color="muted">
              {t("library.lines.noneHint")}
            </Text>
          </View>
        ) : (
          <>
            <View className="flex-row gap-2">
              {DATA_YEARS.map((year) => (
                <YearFigure
                  key={year}
                  year={year}
                  line={mainLineIn(record, year)}
                />
              ))}
            </View>
            {canChart && <TrendChart record={record} ownScores={ownScores} />}
            {changedTracks && (
              <Notice kind="note" text={t("library.lines.changedTracks")} />
            )}
            <View className="flex-row flex-wrap gap-x-5 gap-y-6">
              <Term term="cutoff" />
              <Term term="rank" />
              {canChart && ownScores && <Term term="equalScore" />}
            </View>
          </>
        )}
      </View>
      {open &&
        otherLines.map((line, index) => (
          <View key={index}>
            <Divider inset />
            <LineRow
              title={joinFacts(
                line.level !== record.college.level &&
                  t(`terms.level.${line.level}`),
                t(`terms.admissionType.${line.admissionType}`),
                line.batch,
              )}
              note={line.note}
              line={line}
            />
          </View>
        ))}
      {otherLines.length > 0 && (
        <FoldButton
          label={t("library.lines.others", { total: otherLines.length })}
          open={open}
          onChange={setOpen}
        />
      )}
    </Card>
  );
}
