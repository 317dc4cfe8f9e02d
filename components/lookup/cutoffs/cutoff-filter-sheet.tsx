import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import xor from "lodash/xor";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  FacetChips,
  FilterActions,
  PlaceGrid,
} from "@/components/college/filter-parts";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { ADMISSION_TYPES, type CollegeLine } from "@/lib/admission/lines";
import type { Province } from "@/lib/admission/provinces";
import { LATEST_YEAR } from "@/lib/admission/years";
import { formatCount } from "@/lib/format";
import { describeScoreFault } from "@/lib/input/faults";
import type { CollegeFilter } from "@/lib/library/college-filter";
import {
  type CutoffFilter,
  ORDINARY_LINES,
  readScoreRange,
} from "@/lib/lookup/cutoff-filter";
import { countBatches } from "@/lib/lookup/cutoff-table";

interface FieldsProps {
  province: Province;
  /** What there is to choose from. */
  lines: readonly CollegeLine[];
  filter: CutoffFilter;
  onChange: (filter: CutoffFilter) => void;
}

function Fields({ province, lines, filter, onChange }: FieldsProps) {
  const { t } = useTranslation();
  const change = (part: Partial<CutoffFilter>) =>
    onChange({ ...filter, ...part });
  const { from, to, isBackwards } = readScoreRange(filter, province);
  const heldTypes = new Set(lines.map(({ admissionType }) => admissionType));
  const batches = countBatches(lines, filter.admissionTypes);
  const collegeProps = {
    filter: filter.colleges,
    onChange: (colleges: CollegeFilter) => change({ colleges }),
  };

  return (
    <View className="gap-3 overflow-hidden pb-1">
      <View className="flex-row gap-3">
        <TextField
          inputMode="numeric"
          label={t("data.cutoffs.from", { year: LATEST_YEAR })}
          placeholder={t("data.cutoffs.any")}
          value={filter.fromText}
          onChangeText={(fromText) => change({ fromText })}
          error={describeScoreFault(t, from.fault, province)}
          className="flex-1"
        />
        <TextField
          inputMode="numeric"
          label={t("data.cutoffs.to")}
          placeholder={t("data.cutoffs.any")}
          value={filter.toText}
          onChangeText={(toText) => change({ toText })}
          error={
            isBackwards
              ? t("data.cutoffs.backwards", { score: from.value })
              : describeScoreFault(t, to.fault, province)
          }
          className="flex-1"
        />
      </View>
      <ChipGroup title={t("data.cutoffs.admissionType")}>
        {ADMISSION_TYPES.filter(
          (type) => heldTypes.has(type) || filter.admissionTypes.includes(type),
        ).map((type) => (
          <Chip
            key={type}
            label={t(`terms.admissionType.${type}`)}
            selected={filter.admissionTypes.includes(type)}
            onPress={() =>
              change({
                admissionTypes: xor(filter.admissionTypes, [type]),
                batches: [],
              })
            }
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t("data.cutoffs.batch")}>
        {batches.map(({ batch, colleges }) => (
          <Chip
            key={String(batch)}
            label={batch ?? t("data.cutoffs.noBatch")}
            detail={formatCount(colleges)}
            selected={filter.batches.includes(batch)}
            onPress={() => change({ batches: xor(filter.batches, [batch]) })}
          />
        ))}
      </ChipGroup>
      {batches.some(({ batch }) => batch === null) && (
        <Text variant="caption" color="muted" className="-mt-2">
          {t("data.cutoffs.noBatchHint")}
        </Text>
      )}
      <ChipGroup title={t("data.cutoffs.tagsAndOwnership")}>
        <FacetChips facet="tags" {...collegeProps} />
        <FacetChips facet="ownerships" {...collegeProps} />
      </ChipGroup>
      <Text variant="detail" color="muted">
        {t("library.filter.place")}
      </Text>
      <PlaceGrid {...collegeProps} />
    </View>
  );
}

export function CutoffFilterSheet({
  open,
  onClose,
  count,
  ...fields
}: FieldsProps & { open: boolean; onClose: () => void; count: number }) {
  const { t } = useTranslation();
  return (
    <Sheet
      tall
      open={open}
      onClose={onClose}
      title={t("library.filter.title")}
      footer={
        <FilterActions
          label={t("data.cutoffs.show", { total: count })}
          onReset={() => fields.onChange(ORDINARY_LINES)}
          onDone={onClose}
        />
      }
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Fields {...fields} />
      </BottomSheetScrollView>
    </Sheet>
  );
}
