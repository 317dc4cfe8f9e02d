import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import type { Profile } from "@/lib/admission/profile";
import type { Standing } from "@/lib/admission/standing";

interface DoubtfulRankSheetProps {
  open: boolean;
  profile: Profile;
  standing: Standing;
  onClose: () => void;
  onConfirm: () => void;
}

/** Queries a slip rank that is far from the score's: a dropped digit would make every band wrong. */
export function DoubtfulRankSheet({
  profile,
  standing,
  ...sheet
}: DoubtfulRankSheetProps) {
  const { t } = useTranslation();
  if (!standing.slipDoubtful) return null;
  return (
    <ConfirmSheet
      {...sheet}
      title={t("flow.doubt.title", { rank: profile.slipRank })}
      message={t("flow.doubt.message", {
        score: profile.score,
        year: standing.year,
      })}
      cancelLabel={t("flow.doubt.fix")}
      confirmLabel={t("flow.doubt.confirm")}
    />
  );
}
