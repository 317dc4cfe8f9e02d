import { router } from "expo-router";
import sortBy from "lodash/sortBy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { openCollege } from "@/components/college/college-row";
import { LineRow } from "@/components/college/detail/line-row";
import { FoldButton } from "@/components/library/fold-button";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { linesOfCollege } from "@/db/reference/college-lines";
import { useLocalQuery } from "@/hooks/use-database";
import type { Level } from "@/lib/admission/college";
import type { Pool } from "@/lib/admission/lines";
import { joinFacts } from "@/lib/format";
import type { CutoffRow } from "@/lib/lookup/cutoff-table";
import { poolToLink } from "@/lib/lookup/pool";

import { SourceNote } from "../source-note";

interface RowLinesProps {
  row: CutoffRow;
  pool: Pool;
  level: Level;
}

function RowLines({
  row: { college, admissionType, lines },
  pool,
  level,
}: RowLinesProps) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const held = useLocalQuery(["lines-of-college", pool, college.id], (db) =>
    linesOfCollege(db, pool, college.id),
  );
  const every =
    held.data?.filter(
      (line) => line.level === level && line.admissionType === admissionType,
    ) ?? [];
  const standing = Object.values(lines).filter((line) => line !== undefined);
  const shown = sortBy(
    unfolded ? every : standing,
    ({ year }) => -year,
    "minScore",
  );

  return (
    <>
      <View className="-mx-4">
        {shown.map((line, index) => (
          <LineRow
            key={index}
            title={joinFacts(
              t(`terms.admissionType.${admissionType}`),
              line.batch,
            )}
            note={line.note}
            line={line}
          />
        ))}
        {every.length > standing.length && (
          <FoldButton
            label={t("data.cutoffs.everyLine", { total: every.length })}
            open={unfolded}
            onChange={setUnfolded}
          />
        )}
      </View>
      <SourceNote lines={shown} admissionType={admissionType} />
    </>
  );
}

/** The lines behind a row of the table, and where they come from. */
export function CutoffSheet({
  open,
  onClose,
  ...lines
}: RowLinesProps & { open: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { college } = lines.row;

  function showCollege() {
    onClose();
    openCollege(college);
  }

  function showMajors() {
    onClose();
    router.push({
      pathname: "/lookup/majors",
      params: { ...poolToLink(lines.pool), collegeId: college.id },
    });
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={college.name}
      footer={
        <>
          <Button
            variant="tinted"
            label={t("data.openCollege")}
            onPress={showCollege}
            className="flex-1"
          />
          <Button
            label={t("data.majors.title")}
            onPress={showMajors}
            className="flex-1"
          />
        </>
      }
    >
      <RowLines {...lines} />
    </Sheet>
  );
}
