import groupBy from "lodash/groupBy";
import uniq from "lodash/uniq";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useSources } from "@/hooks/use-sources";
import type { AdmissionType, Line } from "@/lib/admission/lines";

/** What some lines' figures are, who may use them, and whose copy they come from. */
export function SourceNote({
  lines,
  admissionType,
}: {
  lines: readonly Line[];
  admissionType: AdmissionType;
}) {
  const { t } = useTranslation();
  const bySource = groupBy(lines, "sourceId");
  const sources = useSources().data?.filter(({ id }) => id in bySource) ?? [];

  const notes = [
    ...(admissionType === "ordinary"
      ? []
      : [t(`data.admissionType.${admissionType}`)]),
    ...uniq(lines.map(({ figure }) => t(`data.figure.${figure}`))),
    ...uniq(lines.map(({ rankKind }) => t(`data.rankKind.${rankKind}`))),
    ...sources.map(({ id, credit }) =>
      t("data.source", {
        id,
        credit,
        years: uniq(bySource[id]?.map(({ year }) => year))
          .sort()
          .join(" / "),
      }),
    ),
  ];
  return (
    <View className="gap-1.5 rounded-xl bg-field p-3">
      {notes.map((note) => (
        <Text key={note} variant="caption" color="muted">
          {note}
        </Text>
      ))}
    </View>
  );
}
