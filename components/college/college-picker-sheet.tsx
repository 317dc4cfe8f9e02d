import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { SearchSheet } from "@/components/ui/search-sheet";
import { EmptyState } from "@/components/ui/states";
import type { NamedCollege } from "@/db/reference/colleges";
import { useColleges } from "@/hooks/use-colleges";

import { CollegeRow } from "./college-row";

interface CollegePickerSheetProps {
  open: boolean;
  /** Also called after a pick. */
  onClose: () => void;
  onPick: (college: NamedCollege) => void;
  title?: string;
  /** Shown with a tick. */
  pickedIds?: readonly (string | null | undefined)[];
}

export function CollegePickerSheet({
  open,
  onClose,
  onPick,
  title,
  pickedIds,
}: CollegePickerSheetProps) {
  const { t } = useTranslation();
  const colleges = useColleges();

  function pick(college: NamedCollege) {
    onPick(college);
    onClose();
  }

  return (
    <SearchSheet
      open={open}
      onClose={onClose}
      title={title ?? t("library.colleges.pick")}
      label={t("library.colleges.search")}
      query={colleges}
      renderItem={(college) => (
        <CollegeRow
          college={college}
          onPress={pick}
          className="px-5"
          aside={
            pickedIds?.includes(college.id) && (
              <Icon name="checkmark-circle" color="blue" />
            )
          }
        />
      )}
      empty={
        <EmptyState
          icon="search-outline"
          title={t("library.colleges.none")}
          hint={t("library.colleges.noneHint")}
        />
      }
    />
  );
}
