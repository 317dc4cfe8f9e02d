import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FoldButton } from "@/components/library/fold-button";
import { openMajor } from "@/components/major/major-row";
import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import type { Major } from "@/lib/admission/major";
import { commonFirst } from "@/lib/search/majors";

const FOLDED_COUNT = 8;

/** A college's majors by discipline, the largest discipline first. */
export function MajorChips({ majors }: { majors: readonly Major[] }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const ordered = sortBy(
    groupBy(commonFirst(majors), "discipline"),
    (members) => -members.length,
  ).flat();
  const shown = groupBy(
    open ? ordered : ordered.slice(0, FOLDED_COUNT),
    "discipline",
  );

  return (
    <Card flush>
      <View className="gap-2 px-4 py-3">
        {Object.entries(shown).map(([discipline, members]) => (
          <ChipGroup key={discipline} title={discipline}>
            {members.map((major) => (
              <Chip
                key={major.code}
                role="button"
                label={major.name}
                onPress={() => openMajor(major)}
              />
            ))}
          </ChipGroup>
        ))}
      </View>
      {majors.length > FOLDED_COUNT && (
        <FoldButton
          label={t("library.college.allMajors", { total: majors.length })}
          open={open}
          onChange={setOpen}
        />
      )}
    </Card>
  );
}
