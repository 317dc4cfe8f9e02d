import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import xor from "lodash/xor";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { ProvinceGrid } from "@/components/ui/province-picker";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import {
  COLLEGE_TYPES,
  ELITE_TAGS,
  LEVELS,
  OWNERSHIPS,
} from "@/lib/admission/college";
import { provinceOf } from "@/lib/admission/provinces";
import {
  type CollegeFilter,
  countChosen,
  type Facet,
  NO_FILTER,
} from "@/lib/library/college-filter";

interface CollegeFiltersProps {
  filter: CollegeFilter;
  onChange: (filter: CollegeFilter) => void;
  /** How many colleges are listed with this filter. */
  count: number;
}

/** A line of chips for the tags and whatever else is chosen, and the sheet that holds every facet. */
export function CollegeFilters({
  filter,
  onChange,
  count,
}: CollegeFiltersProps) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<"every" | "place" | null>(null);
  const close = () => setSheet(null);
  const chosen = countChosen(filter);

  const toggle = (facet: Facet, value: string) =>
    onChange({ ...filter, [facet]: xor(filter[facet], [value]) });

  const chip = (facet: Facet, value: string, label: string) => (
    <Chip
      key={value}
      label={label}
      selected={filter[facet].some((each) => each === value)}
      onPress={() => toggle(facet, value)}
    />
  );
  const chipsOf = (values: CollegeFilter) => ({
    tags: values.tags.map((tag) => chip("tags", tag, t(`terms.tag.${tag}`))),

    types: values.types.map((type) =>
      chip("types", type, t(`terms.type.${type}`)),
    ),
    ownerships: values.ownerships.map((ownership) =>
      chip("ownerships", ownership, t(`terms.ownership.${ownership}`)),
    ),
    levels: values.levels.map((level) =>
      chip("levels", level, t(`terms.level.${level}`)),
    ),
  });
  const every = chipsOf({
    tags: ELITE_TAGS,
    provinces: [],
    types: COLLEGE_TYPES,
    ownerships: OWNERSHIPS,
    levels: LEVELS,
  });
  const active = chipsOf(filter);

  const places = filter.provinces.map((code) => provinceOf(code).name);
  const provinceGrid = (
    <ProvinceGrid
      multiple
      selected={filter.provinces}
      onPress={(code) => toggle("provinces", code)}
    />
  );
  const footer = (whenReset: CollegeFilter) => (
    <>
      <Button
        variant="secondary"
        label={t("library.filter.reset")}
        onPress={() => onChange(whenReset)}
        className="flex-1"
      />
      <Button
        label={t("library.filter.show", { total: count })}
        onPress={close}
        className="flex-[2]"
      />
    </>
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
        {active.types}
        {active.ownerships}
        {active.levels}
        {every.tags}
      </ChipGroup>
      <Sheet
        open={sheet === "place"}
        onClose={close}
        title={t("library.filter.place")}
        footer={footer({ ...filter, provinces: [] })}
      >
        {provinceGrid}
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
            <ChipGroup title={t("library.fact.tags")}>{every.tags}</ChipGroup>
            <ChipGroup title={t("library.filter.levelAndOwnership")}>
              {every.levels}
              {every.ownerships}
            </ChipGroup>
            <ChipGroup title={t("library.fact.type")}>{every.types}</ChipGroup>
            <Text variant="detail" color="muted">
              {t("library.filter.place")}
            </Text>
            {provinceGrid}
          </View>
        </BottomSheetScrollView>
      </Sheet>
    </>
  );
}
