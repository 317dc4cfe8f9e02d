import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import { useCandidateIn, usePool } from "@/hooks/use-pool";
import { describeRankSource } from "@/lib/admission/report/describe";
import { describeRank } from "@/lib/flow/describe-profile";
import { joinFacts } from "@/lib/format";

/** Goes wherever bands are shown, to say which score and rank they rest on. */
export function BandBasis() {
  const { t } = useTranslation();
  const { profile, standing } = useCandidateIn(usePool());
  if (!profile || !standing) return null;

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
