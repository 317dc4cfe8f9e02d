import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "@/components/ui/notice";
import { Term } from "@/components/ui/term";
import { Text } from "@/components/ui/text";
import type { Province } from "@/lib/admission/provinces";
import type { Standing } from "@/lib/admission/standing";

/** What the latest table says of the typed score. */
export function RankEstimate({
  standing,
  province,
}: {
  standing: Standing;
  province: Province;
}) {
  const { t } = useTranslation();
  const { estimate, year } = standing;

  if (estimate.kind === "noTable") {
    return (
      <Notice
        title={t("flow.estimate.noTable", { province: province.name })}
        text={t("flow.estimate.noTableHint")}
      />
    );
  }
  if (estimate.kind === "belowTable") {
    return (
      <Notice
        kind="note"
        title={t("flow.estimate.belowTable")}
        text={t("flow.estimate.belowTableHint", {
          year,
          score: estimate.lowestScore,
        })}
      />
    );
  }

  const [best, worst] = estimate.band;
  return (
    <View className="gap-2.5">
      <View aria-live="polite">
        <Term
          term="rank"
          label={t("flow.estimate.caption", {
            year,
            province: province.name,
            track: t(`terms.track.${standing.track}`),
          })}
        />
        <Text
          variant="display"
          color={standing.source === "slip" ? "muted" : "blue"}
        >
          {t("terms.rankValue", { rank: estimate.rank })}
        </Text>
        <Text variant="detail" color="muted">
          {t("flow.estimate.band", { best, worst })}
        </Text>
      </View>
      {estimate.inTopRow && (
        <Notice kind="warning" text={t("flow.estimate.topRow", { worst })} />
      )}
      {standing.tableEstimated && (
        <Notice
          kind="warning"
          text={t("flow.estimate.estimatedTable", { province: province.name })}
        />
      )}
    </View>
  );
}
