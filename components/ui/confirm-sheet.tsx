import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { Sheet, type SheetProps } from "./sheet";
import { Text } from "./text";

interface ConfirmSheetProps extends Pick<
  SheetProps,
  "open" | "onClose" | "title"
> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until the caller closes it. */
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  busy,
  disabled,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            variant="secondary"
            label={cancelLabel ?? t("common.cancel")}
            onPress={sheet.onClose}
            className="flex-1"
          />
          <Button
            variant={destructive ? "danger" : "primary"}
            label={confirmLabel}
            busy={busy}
            disabled={disabled}
            onPress={onConfirm}
            className="flex-1"
          />
        </>
      }
    >
      {message !== undefined && <Text color="muted">{message}</Text>}
      {children}
    </Sheet>
  );
}
