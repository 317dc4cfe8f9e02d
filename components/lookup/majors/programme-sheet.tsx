import { useTranslation } from "react-i18next";

import { openCollege } from "@/components/college/college-row";
import { openMajor } from "@/components/major/major-row";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useColleges } from "@/hooks/use-colleges";
import type { Programme } from "@/lib/admission/lines";
import { joinFacts } from "@/lib/format";
import { describePlan } from "@/lib/lookup/programme-list";

import { SourceNote } from "../source-note";
import { ProgrammeFigures } from "./programme-row";

/** One major at one college: its whole note, and where its figures come from. */
export function ProgrammeSheet({
  programme,
  open,
  onClose,
}: {
  programme: Programme;
  open: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const {
    name,
    note,
    collegeId,
    majorCode,
    lines,
    admissionType,
    requirementIsInferred,
  } = programme;
  const college = useColleges().data?.byId.get(collegeId);

  const link = (label: string, go: () => void) => (
    <Button
      variant="tinted"
      label={label}
      onPress={() => {
        onClose();
        go();
      }}
      className="flex-1"
    />
  );

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={name}
      footer={
        <>
          {link(t("data.openCollege"), () => openCollege({ id: collegeId }))}
          {majorCode !== null &&
            link(t("data.openMajor"), () => openMajor({ code: majorCode }))}
        </>
      }
    >
      <Text selectable>{joinFacts(college?.name, note)}</Text>
      <ProgrammeFigures lines={lines} />
      <Text variant="detail">{describePlan(t, programme)}</Text>
      {requirementIsInferred && (
        <Text variant="caption" color="muted" className="-mt-2">
          {t("data.majors.inferredWhy")}
        </Text>
      )}
      <SourceNote lines={lines} admissionType={admissionType} />
    </Sheet>
  );
}
