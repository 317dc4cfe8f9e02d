import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { provinceOf } from "@/lib/admission/provinces";
import {
  type CollegeFilter,
  countChosen,
  NO_FILTER,
} from "@/lib/library/college-filter";

import {
  FacetChips,
  FilterActions,
  type FilterProps,
  PlaceGrid,
} from "./filter-parts";

/** A line of chips for the tags and whatever else is chosen, and the sheets that hold every facet. */
export function CollegeFilters({
  filter,
  onChange,
  count,
}: FilterProps & { count: number }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<"every" | "place" | null>(null);
  const close = () => setSheet(null);
  const props = { filter, onChange };
  const chosen = countChosen(filter);
  const places = filter.provinces.map((code) => provinceOf(code).name);

  const footer = (whenReset: CollegeFilter) => (
    <FilterActions
      label={t("library.filter.show", { total: count })}
      onReset={() => onChange(whenReset)}
      onDone={close}
    />
  );

  return (
    <>
      <ChipGroup scroll>
        <Chip
          role="button"
          icon="options-outline"
          label={t("library.filter.title")}
          detail={chosen > 0 ? String(chosen) : undefined}
          onPress={() => setSheet("every")}
        />
        <Chip
          role="button"
          selected={places.length > 0}
          label={places[0] ?? t("library.fact.place")}
          detail={places.length > 1 ? `+${places.length - 1}` : undefined}
          trailingIcon="chevron-down"
          onPress={() => setSheet("place")}
        />
        <FacetChips onlyChosen facet="types" {...props} />
        <FacetChips onlyChosen facet="ownerships" {...props} />
        <FacetChips onlyChosen facet="levels" {...props} />
        <FacetChips facet="tags" {...props} />
      </ChipGroup>
      <Sheet
        open={sheet === "place"}
        onClose={close}
        title={t("library.filter.place")}
        footer={footer({ ...filter, provinces: [] })}
      >
        <PlaceGrid {...props} />
      </Sheet>
      <Sheet
        tall
        open={sheet === "every"}
        onClose={close}
        title={t("library.filter.title")}
        footer={footer(NO_FILTER)}
      >
        <BottomSheetScrollView>
          <View className="gap-3 overflow-hidden pb-1">
            <ChipGroup title={t("library.fact.tags")}>
              <FacetChips facet="tags" {...props} />
            </ChipGroup>
            <ChipGroup title={t("library.filter.levelAndOwnership")}>
              <FacetChips facet="levels" {...props} />
              <FacetChips facet="ownerships" {...props} />
            </ChipGroup>
            <ChipGroup title={t("library.fact.type")}>
              <FacetChips facet="types" {...props} />
            </ChipGroup>
            <Text variant="detail" color="muted">
              {t("library.filter.place")}
            </Text>
            <PlaceGrid {...props} />
          </View>
        </BottomSheetScrollView>
      </Sheet>
    </>
  );
}
