import isEqual from "lodash/isEqual";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/states";
import type { College, Level } from "@/lib/admission/college";
import {
  type CutoffFilter,
  EVERY_LINE,
  ORDINARY_LINES,
} from "@/lib/lookup/cutoff-filter";

interface NoCutoffsProps {
  isSearching: boolean;
  bestMatch?: College;
  level: Level;
  filter: CutoffFilter;
  onLevelChange: (level: Level) => void;
  onFilterChange: (filter: CutoffFilter) => void;
}

/** An empty table, with the one change that is likeliest to fill it. */
export function NoCutoffs({
  isSearching,
  bestMatch,
  level,
  filter,
  onLevelChange,
  onFilterChange,
}: NoCutoffsProps) {
  const { t } = useTranslation();
  if (!bestMatch)
    return (
      <EmptyState
        icon="search-outline"
        title={t("library.colleges.none")}
        hint={t("library.colleges.noneHint")}
      />
    );

  const wider = isSearching ? EVERY_LINE : ORDINARY_LINES;
  const otherLevel = {
    label: t("data.cutoffs.seeLevel", {
      level: t(`terms.level.${bestMatch.level}`),
    }),
    onPress: () => onLevelChange(bestMatch.level),
  };
  const widen = {
    label: t(
      isSearching ? "data.cutoffs.seeEveryType" : "library.filter.clear",
    ),
    onPress: () => onFilterChange(wider),
  };
  const action =
    isSearching && bestMatch.level !== level
      ? otherLevel
      : isEqual(filter, wider)
        ? undefined
        : widen;
  return (
    <EmptyState
      icon="file-tray-outline"
      title={t("data.cutoffs.none")}
      hint={t("data.cutoffs.noneHint")}
      action={action}
    />
  );
}
