import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ColorName } from "@/constants/theme";
import type { zh } from "@/lib/i18n/locales/zh";

import { Icon } from "./icon";
import { Sheet } from "./sheet";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface TermProps {
  term: keyof typeof zh.terms.glossary;
  /** Shown in place of the term's own name. */
  label?: string;
  color?: ColorName;
}

/** A caption that explains its jargon on a tap. It takes one line of layout, with a 44-point target around it. */
export function Term({ term, label, color = "muted" }: TermProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const name = t(`terms.glossary.${term}.name`);
  return (
    <>
      <Touchable
        role="button"
        accessibilityHint={t("common.explain", { name })}
        onPress={() => setOpen(true)}
        className="-my-[13px] min-w-11 max-w-full flex-row items-center gap-1 self-start py-[13px]"
      >
        <Text variant="caption" color={color} className="shrink">
          {label ?? name}
        </Text>
        <Icon name="help-circle-outline" size={14} color={color} />
      </Touchable>
      <Sheet open={open} onClose={() => setOpen(false)} title={name}>
        <Text variant="label" strong={false} className="pb-4">
          {t(`terms.glossary.${term}.meaning`)}
        </Text>
      </Sheet>
    </>
  );
}
