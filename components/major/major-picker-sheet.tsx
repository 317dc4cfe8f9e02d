import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { SearchSheet } from "@/components/ui/search-sheet";
import { EmptyState } from "@/components/ui/states";
import { useMajors } from "@/hooks/use-majors";
import type { Major } from "@/lib/admission/major";

import { MajorRow } from "./major-row";

interface MajorPickerSheetProps {
  open: boolean;
  /** Also called after a pick. */
  onClose: () => void;
  onPick: (major: Major) => void;
  title?: string;
  /** Shown with a tick. */
  pickedCodes?: readonly (string | null | undefined)[];
}

export function MajorPickerSheet({
  open,
  onClose,
  onPick,
  title,
  pickedCodes,
}: MajorPickerSheetProps) {
  const { t } = useTranslation();
  const majors = useMajors();

  function pick(major: Major) {
    onPick(major);
    onClose();
  }

  return (
    <SearchSheet
      open={open}
      onClose={onClose}
      title={title ?? t("library.majors.pick")}
      label={t("library.majors.search")}
      query={majors}
      renderItem={(major) => (
        <MajorRow
          major={major}
          onPress={pick}
          className="px-5"
          aside={
            pickedCodes?.includes(major.code) && (
              <Icon name="checkmark-circle" color="blue" />
            )
          }
        />
      )}
      empty={
        <EmptyState
          icon="search-outline"
          title={t("library.majors.none")}
          hint={t("library.majors.noneHint")}
        />
      }
    />
  );
}
