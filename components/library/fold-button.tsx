import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

interface FoldButtonProps {
  /** What opening shows. */
  label: string;
  open: boolean;
  onChange: (open: boolean) => void;
}

/** The last row of a card that has more to show. */
export function FoldButton({ label, open, onChange }: FoldButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="button"
      feedback="row"
      aria-expanded={open}
      onPress={() => onChange(!open)}
      className="min-h-11 flex-row items-center justify-center gap-1 border-t border-field px-4"
    >
      <Text variant="detail" strong color="blue" className="shrink">
        {open ? t("library.fold") : label}
      </Text>
      <Icon
        name={open ? "chevron-up" : "chevron-down"}
        size={14}
        color="blue"
      />
    </Touchable>
  );
}
