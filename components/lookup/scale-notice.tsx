import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "@/components/ui/notice";
import { hasThreeSubjectVocationalScores } from "@/lib/admission/coverage";
import type { Province } from "@/lib/admission/provinces";

function caveatOf(province: Province, hasVocational: boolean) {
  if (province.rankTable !== "published") return province.rankTable;
  return hasVocational && hasThreeSubjectVocationalScores(province)
    ? "threeSubjects"
    : undefined;
}

/** Warns where a province's lines cannot be read in the usual way. */
export function ScaleNotice({
  province,
  hasVocational,
}: {
  province: Province;
  hasVocational: boolean;
}) {
  const { t } = useTranslation();
  const caveat = caveatOf(province, hasVocational);
  if (!caveat) return null;
  return (
    <View className="px-4 pt-2">
      <Notice
        kind="warning"
        text={t(`data.scale.${caveat}`, { province: province.name })}
      />
    </View>
  );
}
