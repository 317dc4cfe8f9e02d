import xor from "lodash/xor";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { ProvinceGrid } from "@/components/ui/province-picker";
import {
  COLLEGE_TYPES,
  ELITE_TAGS,
  LEVELS,
  OWNERSHIPS,
} from "@/lib/admission/college";
import type { CollegeFilter } from "@/lib/library/college-filter";

export interface FilterProps {
  filter: CollegeFilter;
  onChange: (filter: CollegeFilter) => void;
}

const CHOICES = {
  tags: ELITE_TAGS.map((value) => ({
    value,
    label: `terms.tag.${value}` as const,
  })),
  types: COLLEGE_TYPES.map((value) => ({
    value,
    label: `terms.type.${value}` as const,
  })),
  ownerships: OWNERSHIPS.map((value) => ({
    value,
    label: `terms.ownership.${value}` as const,
  })),
  levels: LEVELS.map((value) => ({
    value,
    label: `terms.level.${value}` as const,
  })),
};

/** One facet's chips, for a ChipGroup. */
export function FacetChips({
  facet,
  onlyChosen,
  filter,
  onChange,
}: FilterProps & { facet: keyof typeof CHOICES; onlyChosen?: boolean }) {
  const { t } = useTranslation();
  const chosen: readonly string[] = filter[facet];
  return CHOICES[facet]
    .filter(({ value }) => !onlyChosen || chosen.includes(value))
    .map(({ value, label }) => (
      <Chip
        key={value}
        label={t(label)}
        selected={chosen.includes(value)}
        onPress={() => onChange({ ...filter, [facet]: xor(chosen, [value]) })}
      />
    ));
}

export function PlaceGrid({ filter, onChange }: FilterProps) {
  return (
    <ProvinceGrid
      multiple
      selected={filter.provinces}
      onPress={(code) =>
        onChange({ ...filter, provinces: xor(filter.provinces, [code]) })
      }
    />
  );
}

/** A filter sheet's footer. Choices apply at once, so the main button only closes the sheet. */
export function FilterActions({
  label,
  onReset,
  onDone,
}: {
  label: string;
  onReset: () => void;
  onDone: () => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        variant="secondary"
        label={t("library.filter.reset")}
        onPress={onReset}
        className="flex-1"
      />
      <Button label={label} onPress={onDone} className="flex-[2]" />
    </>
  );
}
