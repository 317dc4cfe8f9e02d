import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";

interface DeleteReportSheetProps {
  open: boolean;
  reportTitle: string;
  onClose: () => void;
  onConfirm: () => void;
}

export function DeleteReportSheet({
  reportTitle,
  ...sheet
}: DeleteReportSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      destructive
      {...sheet}
      title={t("report.delete.title")}
      message={t("report.delete.message", { title: reportTitle })}
      confirmLabel={t("common.delete")}
    />
  );
}
