import { useTranslation } from "react-i18next";

import { PROVINCES } from "@/lib/admission/provinces";

import { ChoiceGrid } from "./choice-grid";
import { Sheet, type SheetProps } from "./sheet";

const OPTIONS = PROVINCES.map(({ code, name }) => ({
  value: code,
  label: name,
}));

interface ProvinceGridProps {
  selected: readonly (string | null)[];
  onPress: (code: string) => void;
  multiple?: boolean;
}

export function ProvinceGrid(props: ProvinceGridProps) {
  const { t } = useTranslation();
  return (
    <ChoiceGrid
      label={t("terms.province")}
      options={OPTIONS}
      columns={5}
      {...props}
    />
  );
}

interface ProvinceSheetProps extends Pick<
  SheetProps,
  "open" | "onClose" | "title"
> {
  value: string | null;
  onChange: (code: string) => void;
}

export function ProvinceSheet({
  value,
  onChange,
  ...sheet
}: ProvinceSheetProps) {
  return (
    <Sheet {...sheet}>
      <ProvinceGrid
        selected={[value]}
        onPress={(code) => {
          onChange(code);
          sheet.onClose();
        }}
      />
    </Sheet>
  );
}
