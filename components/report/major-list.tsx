import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import {
  describeRequirement,
  describeTuition,
  nameWithCampus,
} from "@/lib/admission/describe-programme";
import type { ReportMajor } from "@/lib/admission/report/report";
import { joinFacts } from "@/lib/format";
import { describePastLine } from "@/lib/sharing/shared-report";

import { BandBadge } from "./band-badge";

const PREVIEW_NAMES = 6;

function MajorRow({ major }: { major: ReportMajor }) {
  const { t } = useTranslation();
  const subjects = describeRequirement(t, major.requirement);
  return (
    <View className="gap-0.5 border-t border-field py-2.5">
      <View className="flex-row items-start justify-between gap-2">
        <Text strong color={major.wanted ? "blue" : "main"} className="shrink">
          {nameWithCampus(major)}
        </Text>
        {major.band && <BandBadge band={major.band} />}
      </View>
      <Text variant="caption">
        {joinFacts(
          major.wanted && t("report.majors.wanted"),
          subjects === t("terms.anySubjects")
            ? subjects
            : t("report.majors.needs", { subjects }),
          describeTuition(t, major.tuition),
        )}
      </Text>
      {major.lines.map((line) => (
        <Text key={line.year} variant="caption" color="muted">
          {describePastLine(t, line)}
        </Text>
      ))}
    </View>
  );
}

/** The majors within reach: their names at a glance, and every figure on a tap. */
export function MajorList({ majors }: { majors: readonly ReportMajor[] }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View className="border-t border-field px-4 max-[359px]:px-3">
      <Touchable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-11 justify-center gap-0.5 py-2.5"
      >
        <View className="flex-row items-center gap-1">
          <Text variant="detail" strong className="flex-1">
            {t("report.majors.count", { majors: majors.length })}
          </Text>
          <Text variant="caption" color="blue">
            {t(open ? "report.majors.fold" : "report.majors.unfold")}
          </Text>
          <Icon
            name={open ? "chevron-up" : "chevron-down"}
            size={14}
            color="blue"
          />
        </View>
        {!open && (
          <Text variant="detail" color="muted" numberOfLines={1}>
            {majors
              .slice(0, PREVIEW_NAMES)
              .map(({ name }) => name)
              .join("、")}
          </Text>
        )}
      </Touchable>
      {open &&
        majors.map((major, index) => <MajorRow key={index} major={major} />)}
    </View>
  );
}
