import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import { useScale } from "@/hooks/use-admissions";
import { useProfile } from "@/hooks/use-profile";
import { describeRankSource } from "@/lib/admission/report/describe";
import { standingOf } from "@/lib/admission/standing";
import { describeRank } from "@/lib/flow/describe-profile";
import { joinFacts } from "@/lib/format";

/** Goes wherever bands are shown, to say which score and rank they rest on. */
export function BandBasis() {
  const { t } = useTranslation();
  const profile = useProfile();
  const scale = useScale(profile?.provinceCode, profile?.track).data;
  if (!profile || !scale) return null;

  const standing = standingOf(scale, profile);
  return (
    <Text variant="caption" strong color="muted">
      {joinFacts(
        t("library.yourScore", { score: profile.score }),
        standing.rank !== null &&
          `${t("terms.rank")} ${describeRank(standing)}`,
        describeRankSource(t, standing),
      )}
    </Text>
  );
}
