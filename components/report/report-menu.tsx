import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { goBack } from "@/components/layout/page";
import { IconButton } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { MenuRow } from "@/components/ui/menu";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import {
  type OpenReport,
  useDeleteReport,
  useEditReport,
} from "@/hooks/use-reports";
import { useSheets } from "@/hooks/use-sheets";

import { DeleteReportSheet } from "./delete-report-sheet";

const MAX_TITLE_LENGTH = 60;

/** Rename and delete, for a saved report. */
export function ReportMenu({ record, lock }: OpenReport) {
  const { t } = useTranslation();
  const { sheet, showSheet } = useSheets<"menu" | "rename" | "delete">();
  const [typed, setTyped] = useState(record.title);
  const { rename } = useEditReport(record.id);
  const deletion = useDeleteReport();

  const title = typed.trim().replace(/\s+/g, " ");
  const tooLong = [...title].length > MAX_TITLE_LENGTH;
  const close = () => showSheet(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("report.manage")}
        onPress={() => showSheet("menu")}
      />
      <Sheet {...sheet("menu")} title={t("report.manage")}>
        <View className="-mx-4">
          {lock !== "quota" && (
            <MenuRow
              icon="create"
              label={t("report.rename.title")}
              onPress={() => showSheet("rename")}
            />
          )}
          <MenuRow
            destructive
            icon="trash"
            label={t("report.delete.action")}
            onPress={() => showSheet("delete")}
          />
        </View>
      </Sheet>
      <ConfirmSheet
        {...sheet("rename")}
        title={t("report.rename.title")}
        confirmLabel={t("common.save")}
        disabled={title === "" || tooLong}
        onConfirm={() => {
          rename(title);
          close();
        }}
      >
        <TextField
          clearable
          label={t("report.rename.label")}
          value={typed}
          onChangeText={setTyped}
          error={
            tooLong
              ? t("report.rename.tooLong", { max: MAX_TITLE_LENGTH })
              : undefined
          }
        />
      </ConfirmSheet>
      <DeleteReportSheet
        {...sheet("delete")}
        reportTitle={record.title}
        onConfirm={() => {
          deletion.mutate(record.id);
          close();
          goBack();
        }}
      />
    </>
  );
}
